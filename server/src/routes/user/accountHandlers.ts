import { getUser, toUser } from '../../modules/users/users';
import {
  changePhone,
  changeProfile,
  upgradeUser,
} from '../../workflows/accounts/changeAccount';
import { deleteAccount } from '../../workflows/accounts/deleteAccount';
import { signOut } from '../../workflows/accounts/signIn';
import type { HandlerGroup } from '../RouteHandlers';

export const accountHandlers = {
  signOut: ({ caller }, context) => signOut(context, caller).then(() => ({})),
  getMe: async ({ caller }, { store }) =>
    toUser(await getUser(store, caller.userId)),
  updateMe: ({ caller, body }, context) =>
    changeProfile(context, caller.userId, body),
  deleteMe: ({ caller }, context) => deleteAccount(context, caller.userId),
  upgradeMe: ({ caller, body }, context) =>
    upgradeUser(context, caller.userId, body),
  changePhone: ({ caller, body }, context) =>
    changePhone(context, caller, body),
} satisfies HandlerGroup;

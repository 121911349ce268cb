import {
  DAY_MS,
  type DeviceDetails,
  type PhoneVerification,
  type RouteResponse,
} from '@komadome/core';
import {
  createAuthSession,
  isKnownInstallation,
} from '../../modules/authSessions/authSessions';
import { revokeMethods } from '../../modules/paymentMethods/paymentMethods';
import { consumeSmsCode } from '../../modules/smsCodes/smsCodes';
import {
  lockOrCreateUser,
  setVerifiedPhone,
  toUser,
} from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';
import type { UserCaller } from './authenticateCaller';
import { revokeAuthSessions } from './revokeAuthSessions';

/** Carriers reassign a number after as little as three months. */
const PHONE_TRUST_PERIOD_MS = 60 * DAY_MS;

export type SignInResult = RouteResponse<'verifySmsCode'>;

/** The caller has proved possession of phone. */
export function signInVerifiedPhone(
  context: ServerContext,
  phone: string,
  device: DeviceDetails
): Promise<SignInResult> {
  const now = context.clock.now();
  return context.store.runTransaction(async (transaction) => {
    const user = await lockOrCreateUser(transaction, phone, now);
    const mayBeReassigned =
      now.getTime() - user.phoneVerifiedAt.getTime() > PHONE_TRUST_PERIOD_MS &&
      !(await isKnownInstallation(transaction, user.id, device.installationId));
    const revokedMethodCount = mayBeReassigned
      ? await revokeMethods(transaction, { userId: user.id }, 'unknown_device')
      : 0;
    await revokeAuthSessions(context, transaction, {
      userId: user.id,
      installationId: device.installationId,
    });
    return {
      token: await createAuthSession(transaction, user, device, now),
      user: toUser(await setVerifiedPhone(transaction, user, phone, now)),
      revokedMethodCount,
    };
  });
}

export async function signIn(
  context: ServerContext,
  request: PhoneVerification & { device: DeviceDetails }
): Promise<SignInResult> {
  await consumeSmsCode(
    context.store,
    context.config.secretKey,
    request,
    context.clock.now()
  );
  return signInVerifiedPhone(context, request.phone, request.device);
}

export function signOut(
  context: ServerContext,
  { userId, credentialId }: UserCaller
): Promise<void> {
  return context.store.runTransaction((transaction) =>
    revokeAuthSessions(context, transaction, { userId, id: credentialId })
  );
}

import type {
  DeviceDetails,
  PhoneVerification,
  RouteResponse,
} from '@komadome/core';
import { createAuthSession } from '../../modules/authSessions/authSessions';
import { consumeSmsCode } from '../../modules/smsCodes/smsCodes';
import {
  lockOrCreateUser,
  setVerifiedPhone,
  toUser,
} from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';
import type { UserCaller } from './authenticateCaller';
import { mayBeReassigned, revokePreviousHolder } from './reassignedNumbers';
import { revokeAuthSessions } from './revokeAuthSessions';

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
    const revokedMethodCount = (await mayBeReassigned(
      transaction,
      user,
      device.installationId,
      now
    ))
      ? await revokePreviousHolder(context, transaction, user.id)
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

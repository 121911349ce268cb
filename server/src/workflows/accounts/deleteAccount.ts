import type { User } from '@komadome/core';
import { deleteMethods } from '../../modules/paymentMethods/paymentMethods';
import { hasUnfinishedPayment } from '../../modules/payments/payments';
import { deleteUserQrTokens } from '../../modules/qrTokens/qrTokens';
import { markUserDeleted } from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { cancelUpcomingReservations } from '../reservations/cancelReservation';
import { changeLockedUser } from './changeAccount';
import { revokeAuthSessions } from './revokeAuthSessions';

/** Starting a payment locks the same user row, so none can start between the check and the deletion. */
export function deleteAccount(
  context: ServerContext,
  userId: string
): Promise<User> {
  return changeLockedUser(context, userId, async (transaction, user, now) => {
    if (await hasUnfinishedPayment(transaction, userId)) {
      throw new ApiError('deletion_blocked_by_payment');
    }
    await revokeAuthSessions(context, transaction, { userId });
    await cancelUpcomingReservations(context, transaction, userId);
    await deleteMethods(transaction, { userId }, now);
    await deleteUserQrTokens(transaction, userId);
    return markUserDeleted(transaction, user, now);
  });
}

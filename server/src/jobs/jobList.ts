import { MINUTE_MS, SECOND_MS } from '@komadome/core';
import { anonymiseDeletedUsers } from '../workflows/accounts/anonymiseDeletedUsers';
import { numberLotChanges, syncLotIndex } from '../workflows/lots/syncLotIndex';
import { recountReservationOnlyLots } from '../workflows/lots/recountReservationOnlyLots';
import { openFollowOnSessions } from '../workflows/parking/openFollowOnSessions';
import { removeDeletedMethods } from '../workflows/paymentMethods/removeDeletedMethods';
import { reconcilePayments } from '../workflows/payments/reconcilePayments';
import { updateStartedReservations } from '../workflows/reservations/updateAttendance';
import { deleteExpiredRecords } from './deleteExpiredRecords';
import type { Job } from './JobScheduler';

/** Every instance runs every job. Row locks and conditional updates make each unit of work take effect once. */
export const JOBS: Job[] = [
  { run: syncLotIndex, intervalMs: SECOND_MS / 2 },
  { run: numberLotChanges, intervalMs: SECOND_MS / 2 },
  { run: reconcilePayments, intervalMs: SECOND_MS },
  { run: openFollowOnSessions, intervalMs: 5 * SECOND_MS },
  { run: updateStartedReservations, intervalMs: 30 * SECOND_MS },
  { run: recountReservationOnlyLots, intervalMs: 30 * SECOND_MS },
  { run: removeDeletedMethods, intervalMs: 30 * SECOND_MS },
  { run: anonymiseDeletedUsers, intervalMs: 10 * MINUTE_MS },
  { run: deleteExpiredRecords, intervalMs: 10 * MINUTE_MS },
];

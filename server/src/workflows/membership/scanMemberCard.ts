import {
  calculatePoints,
  parseQrPayload,
  removeSeparators,
  type MemberScan,
  type RouteResponse,
} from '@komadome/core';
import { listFacilityBenefits } from '../../modules/benefits/benefits';
import { getLot } from '../../modules/lots/lots';
import {
  hasMemberScan,
  recordMemberScan,
} from '../../modules/points/memberScans';
import { assertMemberCardToken } from '../../modules/qrTokens/memberCardTokens';
import type { ServerContext } from '../../ServerContext';
import { requireFound } from '../../support/ApiError';
import { changePoints } from './changePoints';

/** Returns the id of the member whose QR code or barcode is scanPayload. */
async function identifyMember(
  { store, clock }: ServerContext,
  lotId: string,
  { transactionId, scanPayload }: MemberScan
): Promise<string> {
  const content = parseQrPayload(scanPayload);
  const isQrCode = content?.kind === 'memberCard';
  const memberNo = isQrCode ? content.memberNo : removeSeparators(scanPayload);
  const { id: userId } = requireFound(
    /^\d+$/.test(memberNo)
      ? await store.users.findOne({ memberNo, deletedAt: null })
      : null,
    'member_card_unknown'
  );
  // A repeat must get the first answer, although its token may have expired since.
  if (
    isQrCode &&
    !(await hasMemberScan(store, { lotId, transactionId, userId }))
  ) {
    await assertMemberCardToken(store, userId, content.token, clock.now());
  }
  return userId;
}

/** A scan without amountYen only checks the card, and leaves transactionId free for the purchase. */
export async function scanMemberCard(
  context: ServerContext,
  lotId: string,
  scan: MemberScan
): Promise<RouteResponse<'scanMemberCard'>> {
  const { store, clock } = context;
  const { transactionId, amountYen } = scan;
  const userId = await identifyMember(context, lotId, scan);
  const pointsEarned = calculatePoints(amountYen ?? 0);
  if (amountYen !== null) {
    await store.runTransaction(async (transaction) => {
      if (
        await recordMemberScan(transaction, {
          lotId,
          transactionId,
          userId,
          amountYen,
          scannedAt: clock.now(),
        })
      ) {
        const { name, nameEn } = await getLot(transaction, lotId);
        await changePoints(context, transaction, {
          userId,
          delta: pointsEarned,
          reason: 'facility',
          sourceName: name,
          sourceNameEn: nameEn,
          paymentId: null,
        });
      }
    });
  }
  return { pointsEarned, benefits: await listFacilityBenefits(store, lotId) };
}

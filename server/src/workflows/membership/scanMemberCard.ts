import {
  calculatePoints,
  parseQrPayload,
  removeSeparators,
  type MemberScan,
  type RouteResponse,
} from '@komadome/core';
import { listFacilityBenefits } from '../../modules/benefits/benefits';
import { getLot } from '../../modules/lots/lots';
import { recordMemberScan } from '../../modules/points/memberScans';
import { verifyMemberCardToken } from '../../modules/qrTokens/memberCardTokens';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { changePoints } from './changePoints';

/** Returns the id of the member whose QR code or barcode is scanPayload. */
async function identifyMember(
  { store, clock }: ServerContext,
  scanPayload: string
): Promise<string> {
  const content = parseQrPayload(scanPayload);
  const isQrCode = content?.kind === 'memberCard';
  const memberNo = isQrCode ? content.memberNo : removeSeparators(scanPayload);
  const member = /^\d+$/.test(memberNo)
    ? await store.users.findOne({ memberNo, deletedAt: null })
    : null;
  if (
    !member ||
    (isQrCode &&
      member.id !==
        (await verifyMemberCardToken(store, content.token, clock.now())))
  ) {
    throw new ApiError('member_card_unknown');
  }
  return member.id;
}

/** A scan without amountYen only checks the card, and leaves transactionId free for the purchase. */
export async function scanMemberCard(
  context: ServerContext,
  lotId: string,
  { transactionId, scanPayload, amountYen }: MemberScan
): Promise<RouteResponse<'scanMemberCard'>> {
  const { store, clock } = context;
  const userId = await identifyMember(context, scanPayload);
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

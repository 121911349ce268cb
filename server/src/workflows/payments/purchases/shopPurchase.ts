import type { Transaction } from '../../../database/Store';
import type { UserRow } from '../../../database/tables';
import { getShop } from '../../../modules/shops/shops';
import { ApiError } from '../../../support/ApiError';
import type { PreparedPurchase, PurchaseLocker } from './types';

export async function prepareShopPurchase(
  transaction: Transaction,
  user: UserRow,
  { shopId, amountYen }: { shopId: string; amountYen: number }
): Promise<PreparedPurchase> {
  if (user.tier !== 'full') {
    throw new ApiError('full_membership_required');
  }
  const shop = await getShop(transaction, shopId);
  return {
    context: 'shop',
    references: { shopId },
    purchase: {
      payeeName: shop.name,
      payeeNameEn: shop.nameEn,
      stallNo: null,
      startAt: null,
      endAt: null,
      feeLineItems: [],
    },
    grossYen: amountYen,
    earnsPoints: true,
  };
}

/** A shop payment has no state outside its own row. */
export const lockShopPurchase: PurchaseLocker = async () => ({});

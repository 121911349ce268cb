import { formatYen, type Payment } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { DetailRow, Panel } from '../../../common';
import { FeeLineItems } from '../FeeLineItems';

interface Props {
  payment: Payment;
  /** For a screen that shows the lot, or the shop and receipt number, in a panel of its own. */
  isPayeeHidden?: boolean;
}

export function PaymentDetails({
  payment: {
    context,
    purchase,
    grossYen,
    ticketDiscountYen,
    method,
    paidAt,
    receiptNo,
  },
  isPayeeHidden,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const payeeName = formatter.localize(
    purchase.payeeName,
    purchase.payeeNameEn
  );
  const isShop = context === 'shop';
  return (
    <Panel>
      {!isPayeeHidden && (
        <DetailRow
          label={t(isShop ? 'checkout.result.shop' : 'checkout.result.lot')}
          value={formatter.formatLotAndStall(payeeName, purchase.stallNo)}
          isBold
        />
      )}
      {isShop && paidAt && !isPayeeHidden && (
        <DetailRow label={t('checkout.result.receiptNo')} value={receiptNo} />
      )}
      {isShop && paidAt && (
        <DetailRow
          label={t('checkout.result.paidAt')}
          value={formatter.formatDayAndTime(paidAt)}
        />
      )}
      {!isShop && (
        <>
          <DetailRow
            label={t('checkout.result.parkingFee')}
            value={formatYen(grossYen)}
          />
          <FeeLineItems items={purchase.feeLineItems} />
        </>
      )}
      {ticketDiscountYen > 0 && (
        <DetailRow
          label={t('checkout.result.ticket')}
          value={formatYen(-ticketDiscountYen)}
        />
      )}
      <DetailRow
        label={t(
          paidAt ? 'checkout.result.paidWith' : 'checkout.result.method'
        )}
        value={
          method
            ? formatter.formatMethod(method)
            : t('checkout.result.noCharge')
        }
      />
    </Panel>
  );
}

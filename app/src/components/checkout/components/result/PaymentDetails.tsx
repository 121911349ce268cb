import { formatYen, type Payment } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { DetailRow, Panel } from '../../../common';
import { FeeLineItems } from '../FeeLineItems';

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
}: {
  payment: Payment;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const payeeName = formatter.localize(
    purchase.payeeName,
    purchase.payeeNameEn
  );
  return (
    <Panel>
      {context === 'shop' ? (
        <>
          <DetailRow
            label={t('checkout.result.shop')}
            value={payeeName}
            isBold
          />
          {paidAt && (
            <DetailRow
              label={t('checkout.result.receiptNo')}
              value={receiptNo}
            />
          )}
          {paidAt && (
            <DetailRow
              label={t('checkout.result.paidAt')}
              value={formatter.formatDayAndTime(paidAt)}
            />
          )}
        </>
      ) : (
        <>
          <DetailRow
            label={t('checkout.result.lot')}
            value={formatter.formatLotAndStall(payeeName, purchase.stallNo)}
            isBold
          />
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

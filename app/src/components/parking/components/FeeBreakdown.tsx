import { formatYen, type ParkingFee } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeeLineItems } from '../../checkout';
import { DetailRow, Panel, Section } from '../../common';

interface Props {
  fee: ParkingFee;
  discountYen: number;
}

export function FeeBreakdown({ fee, discountYen }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('parking.pay.breakdown')}>
      <Panel>
        <DetailRow
          label={t('checkout.result.parkingFee')}
          value={formatYen(fee.feeYen)}
        />
        <FeeLineItems items={fee.feeLineItems} />
        {discountYen > 0 && (
          <DetailRow
            label={t('checkout.result.ticket')}
            value={formatYen(-discountYen)}
            valueColor="success"
          />
        )}
      </Panel>
    </Section>
  );
}

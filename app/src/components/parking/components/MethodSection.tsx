import { calculatePoints, formatInteger, type Lot } from '@komadome/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../providers/AuthProvider';
import { MethodPicker, type MethodSelection } from '../../checkout';
import { ListGroup, ListRow, Section } from '../../common';

interface Props {
  lot: Lot;
  netYen: number;
  selection: MethodSelection;
}

export function MethodSection({ lot, netYen, selection }: Props): ReactNode {
  const { t } = useTranslation();
  const earnsPoints = useAuth().user?.tier === 'full' && lot.earnsPoints;
  const points = earnsPoints ? calculatePoints(netYen) : 0;
  const pointsText = t(
    points === 1 ? 'parking.pay.earnsOnePoint' : 'parking.pay.earnsPoints',
    { points: formatInteger(points) }
  );

  return (
    <Section title={t('parking.pay.payWith')}>
      <ListGroup>
        {netYen > 0 ? (
          <MethodPicker
            selection={selection}
            subtitle={points > 0 ? pointsText : undefined}
          />
        ) : (
          <ListRow
            icon={CircleCheck}
            iconColor="success"
            title={t('checkout.result.noCharge')}
            subtitle={t('parking.pay.noMethodNeeded')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

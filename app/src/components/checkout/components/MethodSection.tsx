import { calculatePoints, formatInteger } from '@komadome/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../providers/AuthProvider';
import { ListGroup, ListRow, Section } from '../../common';
import type { MethodSelection } from '../hooks/useMethodSelection';
import { MethodPicker } from './MethodPicker';

interface Props {
  selection: MethodSelection;
  /** Whether the lot or shop gives points to a full member. */
  earnsPoints: boolean;
}

/** The method of a payment, with the points that it earns. */
export function MethodSection({ selection, earnsPoints }: Props): ReactNode {
  const { t } = useTranslation();
  const isFullMember = useAuth().user?.tier === 'full';
  const points =
    earnsPoints && isFullMember ? calculatePoints(selection.netYen ?? 0) : 0;
  const pointsText = t(
    points === 1 ? 'checkout.pay.earnsOnePoint' : 'checkout.pay.earnsPoints',
    { points: formatInteger(points) }
  );

  return (
    <Section title={t('checkout.pay.payWith')}>
      <ListGroup>
        {selection.netYen === 0 ? (
          <ListRow
            icon={CircleCheck}
            iconColor="success"
            title={t('checkout.result.noCharge')}
            subtitle={t('checkout.pay.noMethodNeeded')}
          />
        ) : (
          <MethodPicker
            selection={selection}
            subtitle={points > 0 ? pointsText : undefined}
          />
        )}
      </ListGroup>
    </Section>
  );
}

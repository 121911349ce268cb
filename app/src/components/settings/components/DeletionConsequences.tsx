import {
  formatYen,
  isCancellationFree,
  SECOND_MS,
  toEpochMs,
} from '@komadome/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTickingTime } from '../../../hooks/useServerTime';
import { ListGroup, ListRow, Section } from '../../common';
import type { DeletionPreview } from '../hooks/useDeletionPreview';

interface Props {
  preview: DeletionPreview;
}

export function DeletionConsequences({
  preview: { pointsBalance, reservations },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useTickingTime(SECOND_MS);
  const upcomingReservations = reservations
    .filter(
      ({ status, startAt }) => status === 'booked' && toEpochMs(startAt) > nowMs
    )
    .reverse();
  return (
    <>
      <Section title={t('settings.deletion.lost')}>
        <ListGroup>
          {pointsBalance !== null && (
            <ListRow
              icon={Coins}
              iconColor="warning"
              title={t('settings.deletion.points', {
                points: formatter.formatPoints(pointsBalance),
              })}
              subtitle={t('settings.deletion.pointsDetail')}
            />
          )}
          <ListRow
            icon={CreditCard}
            title={t('paymentMethods.title')}
            subtitle={t('settings.deletion.methodsDetail')}
          />
          <ListRow
            icon={UserRound}
            title={t('settings.profile')}
            subtitle={t('settings.deletion.profileDetail')}
          />
        </ListGroup>
      </Section>
      {upcomingReservations.length > 0 && (
        <Section title={t('settings.deletion.reservations')}>
          <ListGroup>
            {upcomingReservations.map(
              ({ id, lotName, lotNameEn, startAt, endAt, priceYen }) => {
                const isFree = isCancellationFree(startAt, nowMs);
                return (
                  <ListRow
                    key={id}
                    icon={CalendarX}
                    title={formatter.localize(lotName, lotNameEn)}
                    subtitle={t(
                      isFree
                        ? 'settings.deletion.refunded'
                        : 'settings.deletion.notRefunded',
                      {
                        period: formatter.formatDatedTimeRange(startAt, endAt),
                        amount: formatYen(priceYen),
                      }
                    )}
                    subtitleColor={isFree ? undefined : 'warning'}
                  />
                );
              }
            )}
          </ListGroup>
        </Section>
      )}
      <Section title={t('settings.deletion.kept')}>
        <ListGroup>
          <ListRow
            icon={ReceiptText}
            title={t('settings.deletion.records')}
            subtitle={t('settings.deletion.recordsDetail')}
          />
        </ListGroup>
      </Section>
    </>
  );
}

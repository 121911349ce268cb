import type { Lot } from '@komadome/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coins from 'lucide-react-native/icons/coins';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../../common';

export function LotServices({ lot }: { lot: Lot }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('map.detail.services')}>
      <ListGroup>
        <ListRow
          icon={Smartphone}
          title={t(
            lot.appPayable
              ? 'map.detail.appPayable'
              : 'map.detail.notAppPayable'
          )}
          isDisabled={!lot.appPayable}
        />
        {lot.reservable && (
          <ListRow icon={CalendarClock} title={t('map.filters.reservable')} />
        )}
        {lot.earnsPoints && (lot.appPayable || lot.reservable) && (
          <ListRow icon={Coins} title={t('map.detail.earnsPoints')} />
        )}
      </ListGroup>
    </Section>
  );
}

import { formatYen, YEN_PER_POINT, type PointsEntry } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { ListGroup, ListRow } from '../../common';
import { formatPointsDelta } from '../utils/formatPointsDelta';

interface Props {
  latestEntry: PointsEntry | undefined;
}

export function CardLinks({ latestEntry }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={RotateCcwClock}
        title={t('memberCard.history.title')}
        subtitle={
          latestEntry
            ? `${formatter.formatDay(latestEntry.at)} ${formatPointsDelta(formatter, latestEntry.delta)}`
            : t('memberCard.history.rate', { amount: formatYen(YEN_PER_POINT) })
        }
        onPress={() => navigation.navigate('PointsHistory')}
      />
      <ListRow
        icon={Gift}
        title={t('memberCard.benefits.title')}
        subtitle={t('memberCard.benefits.summary')}
        onPress={() => navigation.navigate('Benefits')}
      />
    </ListGroup>
  );
}

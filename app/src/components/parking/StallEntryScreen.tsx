import { isPositionInaccurate } from '@komadome/core';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../types/navigation';
import {
  AppText,
  ErrorState,
  ListGroup,
  ListRow,
  LoadingState,
  Panel,
  Screen,
} from '../common';
import { InaccuracyNote } from './components/InaccuracyNote';
import { LotIllustration } from './components/LotIllustration';
import { StallForm } from './components/StallForm';

export function StallEntryScreen({
  route,
}: ScreenProps<'StallEntry'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const devicePosition = useDevicePosition();
  const { position } = devicePosition;
  const {
    data: lot,
    error,
    refetch,
  } = useApiQuery('getLot', { params: { id: route.params.lotId } });

  if (!lot) {
    return (
      <Screen title={t('parking.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <StallForm
      title={t('parking.title')}
      lot={lot}
      devicePosition={devicePosition}
      autoFocus
    >
      {(stallField) => (
        <>
          <ListGroup>
            <ListRow
              icon={SquareParking}
              title={formatter.localize(lot.name, lot.nameEn)}
              subtitle={formatter.localize(lot.address, lot.addressEn)}
            />
          </ListGroup>
          {position && isPositionInaccurate(position) && <InaccuracyNote />}
          {stallField}
          <Panel>
            <LotIllustration />
            <AppText variant="small" color="textSecondary" isCentered>
              {t('parking.stall.guide')}
            </AppText>
          </Panel>
        </>
      )}
    </StallForm>
  );
}

import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../types/navigation';
import { LoadingScreen } from '../checkout';
import { AppText, ListGroup, ListRow, Panel } from '../common';
import { InaccuracyNote } from './components/InaccuracyNote';
import { LotIllustration } from './components/LotIllustration';
import { StallForm } from './components/StallForm';

export function StallEntryScreen({
  route,
}: ScreenProps<'StallEntry'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const devicePosition = useDevicePosition();
  const {
    data: lot = route.params.lot,
    error,
    refetch,
  } = useApiQuery('getLot', { params: { id: route.params.lotId } });

  if (!lot) {
    return (
      <LoadingScreen
        title={t('parking.title')}
        error={error}
        onRetry={refetch}
      />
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
          {devicePosition.isInaccurate && <InaccuracyNote />}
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

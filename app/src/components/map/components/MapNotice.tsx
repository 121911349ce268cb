import Locate from 'lucide-react-native/icons/locate';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';
import type { LotMap } from '../hooks/useLotMap';
import type { MapPage } from '../hooks/useMapPage';
import { Notice, StaleDataNotice } from './Notice';

interface Props {
  lotMap: LotMap;
  page: MapPage;
}

/** Shows only the most important notice, to keep the map visible. */
export function MapNotice({
  lotMap: { area, devicePosition, destination },
  page,
}: Props): ReactNode {
  const { t } = useTranslation();
  if (area.staleSince !== null) {
    return <StaleDataNotice fetchedAt={area.staleSince} />;
  }
  if (page.hasFailed) {
    return (
      <Notice icon={TriangleAlert} message={t('map.notices.pageFailed')}>
        <Button
          label={t('common.retry')}
          variant="link"
          onPress={page.retryLoad}
        />
      </Notice>
    );
  }
  return devicePosition.isInaccurate && !destination ? (
    <Notice icon={Locate} message={t('map.notices.inaccurate')} />
  ) : null;
}

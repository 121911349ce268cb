import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SquareParkingOff from 'lucide-react-native/icons/square-parking-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { ConnectionError } from '../../../services/RequestError';
import { ListGroup, ListRow } from '../../common';
import type { NearbyLots } from '../hooks/useNearbyLots';

interface Props {
  nearby: NearbyLots;
}

function StatusRow({
  nearby: { devicePosition, lots, error, refetch },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  if (devicePosition.status === 'notPermitted') {
    return (
      <ListRow
        icon={MapPinOff}
        iconColor="warning"
        title={t('common.turnOnLocation')}
        subtitle={t('parking.nearby.permissionHint')}
        onPress={devicePosition.permission.requestAccess}
      />
    );
  }
  if (devicePosition.status === 'unavailable') {
    return (
      <ListRow
        icon={LocateOff}
        iconColor="warning"
        title={t('parking.nearby.noFix')}
        subtitle={t('parking.nearby.noFixHint')}
      />
    );
  }
  if (lots) {
    return (
      <ListRow
        icon={SquareParkingOff}
        iconColor="textSecondary"
        title={t('parking.nearby.none')}
        subtitle={t('parking.nearby.noneHint')}
      />
    );
  }
  return error ? (
    <ListRow
      icon={error instanceof ConnectionError ? WifiOff : CircleAlert}
      iconColor="warning"
      title={formatter.formatError(error)}
      subtitle={t('parking.nearby.retryHint')}
      onPress={refetch}
    />
  ) : (
    <ListRow
      icon={LocateFixed}
      title={t('parking.nearby.searching')}
      titleColor="textSecondary"
    />
  );
}

/** Explains why no lot is listed, and offers the map instead. */
export function NearbyPlaceholder({ nearby }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <StatusRow nearby={nearby} />
      <ListRow
        icon={MapIcon}
        title={t('parking.nearby.chooseOnMap')}
        titleColor="accent"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })
        }
      />
    </ListGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClientConfig } from '../../hooks/useClientConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePointsSummary } from '../../hooks/usePointsSummary';
import { useAuth } from '../../providers/AuthProvider';
import { usePaymentMethods, useTickets } from '../checkout';
import {
  Banner,
  Chip,
  ListGroup,
  ListRow,
  LoadingState,
  Panel,
  Screen,
  Section,
} from '../common';
import { NearbyLotList, useNearbyLots, useTrackedSessions } from '../parking';
import { IdlePanel } from './components/IdlePanel';
import { SessionPanel } from './components/SessionPanel';
import { Shortcuts } from './components/Shortcuts';

export function HomeTab(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isFullMember = useAuth().user?.tier === 'full';
  const isOnline = useIsOnline();
  const points = usePointsSummary();
  const nearby = useNearbyLots();
  const sessions = useTrackedSessions();
  const [mainSession, ...otherSessions] = sessions.data?.items ?? [];
  const isFirstLoad = sessions.isPending && !sessions.isFetched;
  // Loaded ahead and kept current, so that a payment screen needs only its token or quote.
  usePaymentMethods();
  useTickets();
  useClientConfig();

  return (
    <Screen
      title="Komadome"
      headerAccessory={
        points && (
          <Chip
            icon={Coins}
            iconColor="warning"
            label={formatter.formatPoints(points.balance)}
            onPress={() => navigation.navigate('Tabs', { screen: 'Card' })}
          />
        )
      }
    >
      {!isOnline && (
        <Banner tone="warning" icon={WifiOff} message={t('home.offline')} />
      )}
      {isOnline && sessions.errorUpdatedAt > sessions.dataUpdatedAt && (
        <Banner tone="warning" message={t('home.refreshFailed')} />
      )}
      {isFirstLoad && (
        <Panel isMain style={styles.loadingPanel}>
          <LoadingState />
        </Panel>
      )}
      {mainSession ? (
        <SessionPanel key={mainSession.id} session={mainSession} />
      ) : (
        !isFirstLoad && <IdlePanel nearestLot={nearby.lots?.[0]} />
      )}
      <Shortcuts isFullMember={isFullMember} />
      {isFullMember && (
        <ListGroup>
          <ListRow
            icon={Store}
            title={t('home.shop.title')}
            subtitle={t('home.shop.hint')}
            onPress={() => navigation.navigate('ScanCode', { isForShop: true })}
          />
        </ListGroup>
      )}
      {otherSessions.length > 0 && (
        <Section title={t('home.otherSessions')}>
          {otherSessions.map((session) => (
            <SessionPanel key={session.id} session={session} />
          ))}
        </Section>
      )}
      <Section title={t('home.nearby')}>
        <NearbyLotList
          nearby={nearby}
          onSelect={(lot) =>
            navigation.navigate('StallEntry', { lotId: lot.id, lot })
          }
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  loadingPanel: { minHeight: 288 },
});

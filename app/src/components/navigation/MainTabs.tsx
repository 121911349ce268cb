import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useAuth } from '../../providers/AuthProvider';
import type { TabParamList } from '../../types/navigation';
import { HomeTab } from '../home';
import { MapTab } from '../map';
import { MemberCardTab } from '../memberCard';
import { ReceiptsTab } from '../receipts';
import { SettingsTab } from '../settings';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function renderTabLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** A visitor has only Map and Settings. */
export function MainTabs(): ReactNode {
  const { user } = useAuth();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      {user && <Tab.Screen name="Home" component={HomeTab} />}
      <Tab.Screen name="Map" component={MapTab} />
      {user && <Tab.Screen name="Card" component={MemberCardTab} />}
      {user && <Tab.Screen name="Receipts" component={ReceiptsTab} />}
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}

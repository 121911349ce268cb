import type { User } from '@komadome/core';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useAuth } from '../../providers/AuthProvider';
import { colors } from '../../theme';
import type { RootStackParamList, ScreenName } from '../../types/navigation';
import { hasProfile, TierGate } from '../auth';
import { PaymentTrackerProvider } from '../checkout';
import { FEATURES } from './features';
import { MainTabs } from './MainTabs';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<RootStackParamList>();
const SCREENS = FEATURES.flatMap((feature) => feature.screens);

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
  },
};

function getInitialScreenName(user: User | null): ScreenName {
  if (!user) {
    return 'Welcome';
  }
  return hasProfile(user) ? 'Tabs' : 'ProfileSetup';
}

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: ScreenName };
  children: ReactNode;
}): ReactElement {
  const requiredTier = SCREENS.find(
    ({ name }) => name === route.name
  )?.requiredTier;
  return (
    <ScreenErrorBoundary>
      {requiredTier ? (
        <TierGate requiredTier={requiredTier}>{children}</TierGate>
      ) : (
        children
      )}
    </ScreenErrorBoundary>
  );
}

function AuthSessionNavigator(): ReactNode {
  const { user } = useAuth();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const isMotionReduced = useIsMotionReduced();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <PaymentTrackerProvider navigationRef={navigationRef}>
        <Stack.Navigator
          initialRouteName={getInitialScreenName(user)}
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          <Stack.Screen name="Tabs" component={MainTabs} />
          {SCREENS.map(({ name, component }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
        {FEATURES.map(
          ({ BackgroundTask }, index) =>
            BackgroundTask && <BackgroundTask key={index} />
        )}
      </PaymentTrackerProvider>
    </NavigationContainer>
  );
}

/** A sign-out discards every screen and its state. A sign-in keeps them, so that the interrupted action resumes. */
export function RootNavigator(): ReactNode {
  return <AuthSessionNavigator key={useAuth().signOutCount} />;
}

import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './components/navigation/RootNavigator';
import { AuthProvider } from './providers/AuthProvider';
import { LanguageProvider } from './providers/LanguageProvider';
import { loadLaunchState, type LaunchState } from './providers/loadLaunchState';
import { QueryProvider } from './providers/QueryProvider';
import { ServerSynchroniser } from './providers/ServerSynchroniser';
import { ServicesContext } from './providers/ServicesContext';
import type { AppServices } from './services/AppServices';
import { colors } from './theme';

interface Props {
  services: AppServices;
}

export function App({ services }: Props): ReactNode {
  const [launchState, setLaunchState] = useState<LaunchState | null>(null);
  useEffect(() => {
    void loadLaunchState(services).then(setLaunchState);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryProvider>
            {launchState && (
              <LanguageProvider
                initialPreference={launchState.preferredLanguage}
              >
                <AuthProvider launchState={launchState}>
                  <ServerSynchroniser />
                  <RootNavigator />
                </AuthProvider>
              </LanguageProvider>
            )}
          </QueryProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

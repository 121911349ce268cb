import { useState, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { createNativeServices } from './services/native/createNativeServices';

export function registerNativeApp(apiUrl: string): void {
  /** Each mount is a launch, with its own link: Android starts a new activity in the runtime of the last one. */
  function Root(): ReactNode {
    const [services] = useState(() => createNativeServices(apiUrl));
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}

import { Dimensions, Platform } from 'react-native';
import {
  getModel,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInspector } from '../DeviceInspector';

export class NativeDeviceInspector implements DeviceInspector {
  getDeviceDetails(): ReturnType<DeviceInspector['getDeviceDetails']> {
    return {
      platform: Platform.OS,
      model: getModel(),
      osVersion: getSystemVersion(),
      appVersion: getVersion(),
    };
  }

  /** iOS chooses among the app's localisations, so Japanese depends on ja.lproj. */
  getLanguageTag(): string {
    return new Intl.DateTimeFormat().resolvedOptions().locale;
  }

  getTextScale(): number {
    return Dimensions.get('window').fontScale;
  }

  subscribeToTextScale(onChange: () => void): () => void {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  }
}

import Config from 'react-native-config';
import { registerNativeApp } from '../../app/src/registerNativeApp';

// runNativeApp.ts compiles in the dev API's http:// URL, which the release entry point refuses.
registerNativeApp(Config.API_URL);

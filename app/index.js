import { registerNativeApp } from './src/registerNativeApp';
import { requireHttpsUrl } from './src/services/native/buildSettings';

registerNativeApp(requireHttpsUrl('API_URL'));

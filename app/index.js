import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { requireHttpsUrl } from './src/services/native/buildSettings';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(requireHttpsUrl('API_URL'));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../../app/app.json';
import { App } from '../../app/src/App';
import { createNativeServices } from '../../app/src/services/native/createNativeServices';

// runNativeApp.ts compiles in the dev API's http:// URL, which the release entry point refuses.
const services = createNativeServices(Config.API_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

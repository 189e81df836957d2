// Must be first: uuid and bcryptjs need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createAndroidPlatformServices } from './src/platform/android/platformServices';
import { createAppServices } from './src/services/createAppServices';

// The foreground service runs this file with no activity, so the engine starts outside React.
const services = createAppServices(createAndroidPlatformServices());
services.startServices();

// Metro inlines the named import of App, so no screen loads until an activity renders this.
function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createPhoneServices } from '@/services/createPhoneServices';
import { name as appName } from './app.json';

// Created outside the component: Android remounts it while the JavaScript runtime keeps playing.
const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

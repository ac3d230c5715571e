import { AppRegistry } from 'react-native';
import App from './App.js';
import appConfig from './app.json';
import PrivacyApp from './PrivacyApp.js';
import { services } from './src/native/index.js';

function Root() {
  return <App services={services} />;
}

function PrivacyRoot() {
  return <PrivacyApp services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
AppRegistry.registerComponent('TinlessPrivacy', () => PrivacyRoot);

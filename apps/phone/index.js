import { AppRegistry } from 'react-native';
import App from './App.js';
import appConfig from './app.json';
import { services } from './src/native/index.js';

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);

// Hermes lacks crypto.getRandomValues, which uuid needs, and Intl.PluralRules, which i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/native';

import { name as appName } from './app.json';

const services = createNativeServices({ apiUrl: process.env.KAIZHANG_API_URL, isRelease: !__DEV__ });

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

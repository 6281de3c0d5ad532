import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './services/native/createNativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));

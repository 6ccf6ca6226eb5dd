import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

// Android recreates the activity, and with it the component tree, while the sound goes on.
const services = createNativeServices();

AppRegistry.registerComponent('Nilas', () => () => createElement(App, { services }));

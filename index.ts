import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { createPlatform } from './src/common/platform';
import { createServices } from './src/common/services';

const services = createServices(createPlatform());

registerRootComponent(() => createElement(App, { services }));

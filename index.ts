import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { startBackgroundSending } from './src/common/services/backgroundSending';
import { createPlatform } from './src/common/platform';
import { onBackgroundRun } from './src/common/platform/system/background';
import { removeLeftoverPictures } from './src/common/platform/storage/leftovers';
import { logUncaughtErrors } from './src/common/platform/system/uncaught';
import { createServices } from './src/common/services';

// The screens and the background runs share these, so there is only ever one outbox.
const services = createServices(createPlatform());
const { log } = services.platform;

logUncaughtErrors(log);
onBackgroundRun(startBackgroundSending(services, { readsPages: true }).run);
removeLeftoverPictures().catch((error: unknown) =>
  log.error('Leftover pictures could not be removed', error),
);

registerRootComponent(() => createElement(App, { services }));

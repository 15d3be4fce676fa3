/* global require */
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import uuid from 'react-native-uuid';
import appConfig from './app.json';
import { API_URL } from './src/config/environment.js';
import { createClipboard } from './src/services/clipboard.js';
import { createClock } from './src/services/clock.js';
import { createConnectivity } from './src/services/connectivity.js';
import { createDeferredServices } from './src/services/deferred.js';
import { createDisplay } from './src/services/display.js';
import { createHaptics } from './src/services/haptics.js';
import { createLifecycle } from './src/services/lifecycle.js';
import { createLinks } from './src/services/links.js';
import { createLocale } from './src/services/locale.js';
import { createReadiness } from './src/services/readiness.js';
import { createScheduler } from './src/services/scheduler.js';
import { createSound } from './src/services/sound.js';
import { createStorage } from './src/services/storage.js';
import { createStore, refreshSchedule, startApp } from './src/store/index.js';

const connectivity = createConnectivity();
const services = {
  apiOptions: { baseUrl: API_URL },
  clipboard: createClipboard(),
  clock: createClock(),
  connectivity,
  createId: () => uuid.v4(),
  display: createDisplay(),
  haptics: createHaptics(),
  lifecycle: createLifecycle(),
  links: createLinks(),
  locale: createLocale(),
  readiness: createReadiness(),
  scheduler: createScheduler(),
  sound: createSound(),
  storage: createStorage(),
  ...createDeferredServices({ connectivity }),
};

const store = createStore(services);
store.dispatch(startApp());

// ReplanReceiver.kt starts this after a reboot, an update or a clock change.
AppRegistry.registerHeadlessTask('Replan', () => async () => {
  await store.dispatch(refreshSchedule());
});

AppRegistry.registerComponent(appConfig.name, () => {
  // Loaded here, so that a ring with no UI evaluates no screen.
  const App = require('./App.jsx').default;
  return () => createElement(App, { store, services });
});

import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import App from '../App.jsx';
import { createStore, startApp } from '../src/store/index.js';
import { selectLocale } from '../src/store/selectors.js';
import { createBrowserHost } from './preview/browserHost.js';
import { connectBrowserEvents } from './preview/browserEvents.js';
import { createControls } from './preview/controls.js';
import { createStandIns } from './standIns/index.js';
import { createViewfinderStandIn } from './standIns/Viewfinder.jsx';

const host = createBrowserHost();
const standIns = createStandIns(host);
const services = {
  ...standIns,
  Viewfinder: createViewfinderStandIn(standIns.camera),
};

const store = createStore(services);
store.dispatch(startApp());
connectBrowserEvents(standIns);

// The control panel and the browser tests operate the phone through this.
window.phone = { ...standIns, ...createControls(standIns, host, store), store };

const direction = standIns.locale.isRightToLeft() ? 'rtl' : 'ltr';
document.documentElement.dir = direction;
store.subscribe(() => {
  const { language } = selectLocale(store.getState());
  if (document.documentElement.lang !== language) {
    document.documentElement.lang = language;
  }
});

createRoot(document.getElementById('root')).render(
  <View dir={direction} style={StyleSheet.absoluteFill}>
    <App store={store} services={services} />
  </View>,
);

import 'react-native-gesture-handler/jestSetup';
import { installApp, parseBerlinTime } from '../fakes/installedApp.js';

// The first render transforms every screen when Jest's cache is empty.
jest.setTimeout(240_000);

const INITIAL_WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 375, height: 812 },
  insets: { top: 44, right: 0, bottom: 34, left: 0 },
};

test('the registered component shows a ring and answers it', async () => {
  const app = await installApp();
  app.nativeModules.RNCSafeAreaContext = {
    getConstants: () => ({ initialWindowMetrics: INITIAL_WINDOW_METRICS }),
  };
  await app.launchApp(parseBerlinTime('07:00'), 'active');
  // Required after the launch, so that they share the app's copy of React.
  const { createElement } = require('react');
  const {
    act,
    fireEvent,
    render,
  } = require('@testing-library/react-native/pure');
  // Loading the testing library resets the fake clock.
  jest.setSystemTime(parseBerlinTime('07:00:05'));
  const screen = render(createElement(app.getRootComponent()));

  fireEvent.press(
    await screen.findByRole('button', {
      name: 'Snooze (+€0.50)',
      disabled: false,
    }),
  );
  await act(app.settleApp);

  expect(app.readStoredRecord().balances).toMatchObject([{ amountMinor: 50 }]);
  expect(screen.getByText(/Snoozed until/)).toBeTruthy();
});

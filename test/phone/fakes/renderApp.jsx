import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../App.jsx';
import { setUpSleeper } from '../../support/sleeper.js';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 375, height: 812 },
  insets: { top: 44, right: 0, bottom: 34, left: 0 },
};

/** Renders the app with React Native's own components, over the stand-ins. */
export async function renderApp(sleeperOptions) {
  const phone = await setUpSleeper(sleeperOptions);
  render(<App store={phone.store} services={phone.services} />);
  // SafeAreaProvider renders nothing until its native view reports the insets.
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
      nativeEvent: WINDOW_METRICS,
    }),
  );
  return phone;
}

export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { pressButton, renderApp } from '../fakes/renderApp.jsx';

test('Back during a proof neither ends it nor leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const phone = await renderApp({ alarm: { proofType: 'maths' } });
  await act(() => phone.waitUntil('07:00'));
  await pressButton("I'm up");
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(exitApp).not.toHaveBeenCalled();
  expect(screen.getByText('Problem 1 of 3')).toBeOnTheScreen();
});

test('Back on Alarms leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderApp();
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(exitApp).toHaveBeenCalled();
});

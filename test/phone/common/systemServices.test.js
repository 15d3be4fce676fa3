import { createFakePhone } from '../fakes/phone.js';

let phone;
let reactNative;
let listener;

beforeEach(() => {
  phone = createFakePhone();
  reactNative = phone.startProcess();
  listener = jest.fn();
});

describe('lifecycle', () => {
  const createLifecycle = () =>
    require('../../../src/services/lifecycle.js').createLifecycle();

  test('a headless launch is not in the foreground', () => {
    expect(createLifecycle().isForeground()).toBe(false);
  });

  test('a system dialog does not count as leaving the foreground', () => {
    createLifecycle().subscribe(listener);

    ['active', 'inactive', 'background'].forEach(phone.host.setAppState);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('connectivity', () => {
  beforeEach(async () => {
    jest
      .spyOn(global, 'fetch')
      .mockRejectedValue(new Error('Unexpected request'));
    require('../../../src/services/connectivity.js')
      .createConnectivity()
      .subscribe(listener);
    await jest.advanceTimersByTimeAsync(120_000);
  });

  test('the initial state is reported', () => {
    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test('no reachability request is sent', () => {
    expect(global.fetch).not.toHaveBeenCalled();
  });

  test.each([
    [false, false],
    [null, true],
  ])('isConnected %s is reported as %s', (isConnected, expected) => {
    listener.mockClear();

    phone.host.emitEvent('netInfo.networkStatusDidChange', { isConnected });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

describe('display', () => {
  test('keep-awake is applied again when the activity starts', () => {
    const { setKeepScreenOn } = phone.nativeModules.InCallManager;
    require('../../../src/services/display.js')
      .createDisplay()
      .setKeepAwake(true);

    phone.host.setAppState('active');

    expect(setKeepScreenOn.mock.calls).toEqual([[true], [true]]);
  });
});

test('a links subscriber receives the URL', () => {
  require('../../../src/services/links.js').createLinks().subscribe(listener);
  const [, onUrl] = reactNative.Linking.addEventListener.mock.lastCall;

  onUrl({ url: 'dawnate://donations' });

  expect(listener).toHaveBeenCalledWith('dawnate://donations');
});

test('copied text reaches the native clipboard', () => {
  require('../../../src/services/clipboard.js')
    .createClipboard()
    .copyText('R-1');

  expect(phone.nativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
    'R-1',
  );
});

test.each(['selection', 'impact', 'success', 'error'])(
  '%s feedback maps to a type that the library defines',
  kind => {
    const { HapticFeedbackTypes } = require('react-native-haptic-feedback');

    require('../../../src/services/haptics.js')
      .createHaptics()
      .playFeedback(kind);

    const [type] = phone.nativeModules.RNHapticFeedback.trigger.mock.lastCall;
    expect(HapticFeedbackTypes[type].toLowerCase()).toContain(kind);
  },
);

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, renderApp } from '../fakes/renderApp.jsx';

test("an alarm's accessibility action deletes it without a swipe", async () => {
  const phone = await renderApp();
  const row = screen.getByRole('button', { name: /^07:00, Every day/ });
  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: row.props.accessibilityActions[0].name },
  });
  await pressButton('Delete');
  expect(phone.getRecord().alarms).toEqual([]);
});

test('a ring hides every other control', async () => {
  const phone = await renderApp();
  await act(() => phone.waitUntil('07:00'));
  expect(
    screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Snooze (+€0.50)', "I'm up"]);
});

test('a maths problem is announced', async () => {
  const phone = await renderApp({ alarm: { proofType: 'maths' } });
  await act(() => phone.waitUntil('07:00'));
  await pressButton("I'm up");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\d+ [+−] \d$/),
  );
});

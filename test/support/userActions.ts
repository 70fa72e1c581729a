import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { FakeServices } from '@test/fakes/fakeServices';

import { getButton } from './queries';
import { advanceTime } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await advanceTime();
}

export async function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function blurField(label: string) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

/** The tab bar gives its items the role `button` on iOS and `tab` on Android. */
export async function openTab(name: string) {
  fireEvent.press(screen.getByRole(/^(button|tab)$/, { name }));
  await advanceTime();
}

export async function chooseMenuItem(name: string) {
  await pressButton('Menu');
  await pressButton(name);
}

export async function chooseRowAction(recordName: string, actionName: string) {
  await pressButton(`Actions for ${recordName}`);
  await pressButton(actionName);
}

/** Performs a screen reader's `actionName` on the control with `role` and `name`. */
export async function performAccessibilityAction(role: string, name: string, actionName: string) {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** Returns whether the app handled Android's back action in place of navigation. */
export async function pressSystemBack(services: FakeServices) {
  const isHandled = await act(async () => services.backButton.pressBack());
  await advanceTime();
  return isHandled;
}

/** Calls the listeners that are still subscribed to React Native's `AppState` mock. */
export async function moveAppToBackground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => subscriptions.forEach(([, listener]) => listener('background')));
  await advanceTime(0);
}

/** Presses twice before React renders again, as a double tap does on a busy JavaScript thread. */
export async function pressButtonTwice(name: string) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

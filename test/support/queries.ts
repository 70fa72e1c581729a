import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getAlert(name: string | RegExp) {
  return screen.getByRole('alert', { name });
}

/** Returns a labelled drawing, such as a token, a highlight or a sight line. */
export function getImage(name: string | RegExp) {
  return screen.getByRole('img', { name });
}

export function queryImage(name: string | RegExp) {
  return screen.queryByRole('img', { name });
}

export function getStrokeColor(imageName: string): string {
  return within(getImage(imageName)).UNSAFE_getByType(Path).props.stroke;
}

/** Returns the last message sent to the screen reader. */
export function getLastAnnouncement() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall?.[0];
}

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/designTokens';
import { layOutBoard } from '@test/support/boardGestures';
import { buildMatchLog, RECORDED_GAME } from '@test/support/boards';
import { measureContrast, MIN_TEXT_CONTRAST } from '@test/support/contrast';
import { renderApp } from '@test/support/renderApp';
import { pressButton } from '@test/support/userActions';

type Element = typeof screen.root;

/** The path of each screen, and the buttons that lead from it to a sheet or a panel. */
const SCREENS: [path: string, buttonNames: string[]][] = [
  ['/', []],
  ['/', ['New Board']],
  ['/', ['Actions for Ambush']],
  ['/', ['Actions for Ambush', 'Delete']],
  ['/matches', []],
  ['/match/final', []],
  ['/match/final', ['Edit match details']],
  ['/roster', []],
  ['/roster', ['Bulwark']],
  ['/settings', []],
  ['/import', ['Paste']],
  ['/board/board?mode=data', ['Rect']],
  ['/board/board?mode=data', ['Polygon']],
  ['/board/board?mode=data', ['Unit']],
  ['/board/board?mode=data', ['Lancer A1']],
  ['/board/board?mode=data', ['Lancer A1', 'Edit pilot Kestrel']],
  ['/board/board', ['Lancer A1']],
  ['/board/board', ['Menu']],
  ['/board/board', ['Menu', 'Deployment report']],
  ['/board/board/playback', []],
  ['/board/board/export', []],
  ['/board/board/export', ['Export image']],
  ['/unknown', []],
];

/** Returns the native views that respond to a press, to typing or to an accessibility action. */
function listControls(): Element[] {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' && Boolean(props.onClick ?? props.onChangeText ?? props.onAccessibilityAction),
  ).filter((element) => !isHiddenFromAccessibility(element));
}

/** A text field has its role from the platform. */
function describeControl({ props }: Element) {
  return {
    role: props.onChangeText ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

/** Returns the background colours behind `element`, from the nearest opaque one upward. */
function listBackgrounds(element: Element | null): string[] {
  if (!element) return [];
  const color = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.backgroundColor;
  if (!color || color === COLORS.transparent) return listBackgrounds(element.parent);
  return color.length === '#RRGGBB'.length ? [color] : [...listBackgrounds(element.parent), color];
}

function describeText(element: Element) {
  const { color } = StyleSheet.flatten(element.props.style);
  return { text: element.props.children, contrast: measureContrast(color, listBackgrounds(element)) };
}

describe.each(SCREENS)('%s after pressing %j', (path, buttonNames) => {
  beforeEach(async () => {
    await renderApp({ documents: [RECORDED_GAME, buildMatchLog('Final', { result: 'loss' })], path });
    if (screen.queryByTestId('board-canvas')) await layOutBoard();
    for (const name of buttonNames) await pressButton(name);
  });

  it('gives every control a role and a label', () => {
    const controls = listControls().map(describeControl);

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  });

  it('gives every text a contrast of 4.5:1', () => {
    const texts = screen.getAllByText(/\w/).map(describeText);

    expect(texts.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/designTokens';
import { layOutBoard } from '@test/support/boardGestures';
import { renderApp } from '@test/support/renderApp';
import { chooseOption, fillField, pressButton } from '@test/support/userActions';

it('check 2: a tall blocking rectangle makes the line red and is named', async () => {
  await renderApp();
  await pressButton('New Board');
  await fillField('Name', 'Skirmish');
  await pressButton('Create board');
  const board = await layOutBoard();
  await pressButton('Unit');
  await pressButton('Add Lancer');
  await chooseOption('Side B');
  await pressButton('Add Bulwark');
  await pressButton('Done');
  await pressButton('Rect');
  await chooseOption('Play');
  await board.dragBetween({ x: 18, y: 33 }, { x: 18, y: 28 });
  await pressButton('Sight');
  await board.tapAt({ x: 18, y: 28 });
  await board.tapAt({ x: 18, y: 3 });

  expect(screen.getByText('Blocked: Rectangle 1')).toHaveStyle({ color: COLORS.dangerText });
});

import { screen, within } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import { ja } from '@/i18n/ja';
import { createFakeServices } from '@test/fakes/fakeServices';
import { DUEL_BOARD } from '@test/support/boards';
import { getAlert, getButton } from '@test/support/queries';
import { relaunchApp, renderApp, waitForAutosave } from '@test/support/renderApp';
import { renderPlayMode } from '@test/support/renderBoard';
import { chooseOption, openTab, pressButton, toggleSwitch } from '@test/support/userActions';

describe('language', () => {
  it('follows the device by default', async () => {
    const japaneseLocale = { languageCode: 'ja' } as Localization.Locale;
    const localesSpy = jest.spyOn(Localization, 'useLocales').mockReturnValue([japaneseLocale]);

    await renderApp();

    expect(screen.getByText(ja.library.emptyTitle)).toBeOnTheScreen();
    localesSpy.mockRestore();
  });

  it('changes as soon as it is chosen', async () => {
    await renderApp({ path: '/settings' });

    await chooseOption('日本語');

    expect(screen.getByRole('heading', { name: ja.tabs.settings })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('survive a relaunch', async () => {
    const { services } = await renderApp({ path: '/settings' });
    await chooseOption('Centimetres');
    await toggleSwitch('Grid');
    await waitForAutosave();

    await relaunchApp(services, '/settings');

    expect(screen.getByRole('radio', { name: 'Centimetres' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Grid' })).not.toBeChecked();
  });

  it('apply centimetres to the other screens', async () => {
    await renderApp({ path: '/settings' });

    await chooseOption('Centimetres');
    await openTab('Roster');

    expect(getButton('Wasp')).toHaveTextContent(/Move 25\.4 cm/);
  });

  it.each([true, false])('draw the grid only when it is on (%s)', async (showGrid) => {
    await renderPlayMode(DUEL_BOARD, { preferences: { showGrid } });

    const paths = within(screen.getByTestId('board-world')).UNSAFE_getAllByType(Path);

    expect(paths.some((path) => path.props.stroke === COLORS.gridMajor)).toBe(showGrid);
  });

  it('say when they could not be read', async () => {
    const services = createFakeServices();
    services.storage.rejectedKeys = ['preferences'];

    await renderApp({ services, path: '/settings' });

    expect(getAlert(/defaults are shown/)).toBeOnTheScreen();
  });

  it.each([
    ['Guide', 'Line of sight'],
    ['Privacy', 'Nothing is collected'],
    ['Font licences', 'Space Mono'],
  ])('open the %s article', async (title, sectionTitle) => {
    await renderApp({ path: '/settings' });

    await pressButton(title);

    expect(screen.getByRole('heading', { name: sectionTitle })).toBeOnTheScreen();
  });
});

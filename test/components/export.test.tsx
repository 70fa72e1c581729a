import { fireEvent, screen, within } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { decodeBoardFile } from '@/domain/boardCode/decodeBoardFile';
import { buildDocument, buildRect, buildTerrainPiece } from '@test/builders';
import { decodeDocument } from '@test/domain/boardCode/decodeDocument';
import { buildLongNotesDocument } from '@test/fixtures/documents';
import { layOutBoard } from '@test/support/boardGestures';
import { BULWARK_START, DUEL_BOARD, LANCER_START, RECORDED_GAME } from '@test/support/boards';
import { getAlert, getButton, getImage, queryButton } from '@test/support/queries';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { renderPlayMode } from '@test/support/renderBoard';
import {
  chooseMenuItem,
  chooseOption,
  pressButton,
  pressButtonTwice,
  toggleSwitch,
} from '@test/support/userActions';

async function renderExportScreen(document = RECORDED_GAME) {
  const { services } = await renderApp({ documents: [document], path: '/board/board/export' });
  return services;
}

describe('text export', () => {
  it('shares the whole game by default, and shows its size', async () => {
    const { shareSheet } = await renderExportScreen();

    await pressButton('Share text');

    const [code] = shareSheet.sharedTexts;
    expect(decodeDocument(code).snapshots).toHaveLength(4);
    expect(screen.getByText(`${Math.ceil(code.length / 1024)} KB`)).toBeOnTheScreen();
  });

  it('copies a range of turns', async () => {
    const { clipboard } = await renderExportScreen();

    await chooseOption('Turns');
    await pressButton('To turn 2');
    await chooseOption('Turn 1');
    await pressButton('Copy text');

    expect(decodeDocument(clipboard.text).snapshots.at(-1)).toMatchObject({ turn: 1, step: 2 });
  });

  it('copies the position that Playback shows', async () => {
    const { services } = await renderApp({
      documents: [RECORDED_GAME],
      path: '/board/board/playback?snapshot=0',
    });
    await layOutBoard();

    await chooseMenuItem('Export');
    await chooseOption('Position');
    await pressButton('Copy text');

    expect(decodeDocument(services.clipboard.text).units).toMatchObject([LANCER_START, BULWARK_START]);
  });

  it('shares a long code only as a .txt file', async () => {
    const { board, snapshots } = buildLongNotesDocument('board', '森');
    const { shareSheet } = await renderExportScreen(
      buildDocument({ ...board, snapshots: snapshots.slice(0, 20) }),
    );

    await pressButton('Share text');

    expect(shareSheet.sharedFiles).toMatchObject([{ name: '森.txt', mimeType: 'text/plain' }]);
    expect(getButton('Copy text')).toBeDisabled();
  });

  it('refuses a code over 2 MB', async () => {
    await renderExportScreen(buildLongNotesDocument('board', '森'));

    expect(getAlert('Over the 2 MB limit')).toBeOnTheScreen();
    expect(queryButton('Share text')).toBeNull();
  });

  it('offers a range of turns that fits in 2 MB', async () => {
    const { shareSheet } = await renderExportScreen(buildLongNotesDocument('board', '森'));

    await pressButton(/^Use turns/);
    await pressButton('Share text');

    expect(decodeBoardFile(shareSheet.sharedFiles[0].bytes).ok).toBe(true);
  });

  it('shares once on a double tap', async () => {
    const { shareSheet } = await renderExportScreen();

    await pressButtonTwice('Share text');

    expect(shareSheet.sharedTexts).toHaveLength(1);
  });

  it('reports a clipboard failure', async () => {
    const { clipboard } = await renderExportScreen();
    clipboard.rejectsCalls = true;

    await pressButton('Copy text');

    expect(getAlert(/The code could not be exported/)).toBeOnTheScreen();
  });
});

describe('image export', () => {
  async function openImageSheet(document = RECORDED_GAME) {
    const services = await renderExportScreen(document);
    await pressButton('Export image');
    return services;
  }

  async function openZoomedImageSheet() {
    const { services } = await renderPlayMode(RECORDED_GAME);
    await pressButton('Zoom in');
    await chooseMenuItem('Export');
    await pressButton('Export image');
    return services;
  }

  it.each([2, 2.625, 3])('captures a view of 2048 px on its long side at pixel ratio %d', async (ratio) => {
    const ratioSpy = jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
    const { imageCapture } = await openImageSheet(buildDocument({ widthIn: 60, heightIn: 44 }));

    fireEvent.press(getButton('Share'));
    const { width, height } = StyleSheet.flatten(
      screen.getByTestId('export-picture', { includeHiddenElements: true }).props.style,
    );
    await advanceTime();
    ratioSpy.mockRestore();

    const [{ widthPx, heightPx }] = imageCapture.requestedSizes;
    expect(Math.max(widthPx, heightPx)).toBe(2048);
    expect(width * ratio).toBeCloseTo(widthPx);
    expect(height * ratio).toBeCloseTo(heightPx);
  });

  it('saves to photos once on a double tap', async () => {
    const { photoLibrary } = await openImageSheet();

    await pressButtonTwice('Save');

    expect(photoLibrary.savedFiles).toMatchObject([{ name: 'Ambush.png' }]);
    expect(getAlert('Saved to your photos.')).toBeOnTheScreen();
  });

  it('is busy during the capture', async () => {
    await openImageSheet();

    fireEvent.press(getButton('Share'));

    expect(getButton('Share')).toBeBusy();
  });

  it.each(['imageCapture', 'photoLibrary'] as const)(
    'reports a failure of %s and allows a retry',
    async (name) => {
      const services = await openImageSheet();
      services[name].rejectsCalls = true;

      await pressButton('Save');

      expect(getAlert(/The image could not be exported/)).toBeOnTheScreen();
      expect(getButton('Save')).toBeEnabled();
    },
  );

  it('leaves out the legend on request', async () => {
    await openImageSheet();
    expect(getImage('Image preview')).toHaveTextContent(/Ambush/);

    await toggleSwitch('Legend');

    expect(getImage('Image preview')).not.toHaveTextContent(/Ambush/);
  });

  it('adds edge measurements on request', async () => {
    await openImageSheet(buildDocument({ terrain: [buildTerrainPiece(buildRect(7.25, 8, 10, 12))] }));

    await toggleSwitch('Edge measurements');

    expect(getImage('Image preview')).toHaveTextContent(/7\.25/);
  });

  it('shows the rings and the threat map that the board displayed', async () => {
    await renderPlayMode(DUEL_BOARD);
    await pressButton('Lancer A1');
    await pressButton('Threat');

    await chooseMenuItem('Export');

    const preview = getImage('Image preview');
    expect(preview).toHaveTextContent(/Rifle 12/);
    expect(within(preview).getByLabelText('Threat map', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('embeds no code in a part of the board', async () => {
    const { shareSheet } = await openZoomedImageSheet();

    await pressButton('Share');

    expect(decodeBoardFile(shareSheet.sharedFiles[0].bytes)).toMatchObject({
      error: { code: 'imageWithoutCode' },
    });
  });

  it('embeds only the position in the whole board, and says so', async () => {
    const { shareSheet } = await openZoomedImageSheet();

    await chooseOption('Whole board');
    await pressButton('Share');

    expect(screen.getByText(/The PNG carries this position/)).toBeOnTheScreen();
    expect(decodeBoardFile(shareSheet.sharedFiles[0].bytes)).toMatchObject({
      document: { board: { name: 'Ambush' }, snapshots: [], pilots: [] },
    });
  });
});

import { screen } from '@testing-library/react-native';

import type { BoardDocument } from '@/domain/board/types';
import { encodeBoardCode } from '@/domain/boardCode/encodeBoardCode';
import { embedBoardCode } from '@/domain/boardCode/imageCode';
import { ja } from '@/i18n/ja';
import type { PickedFile } from '@/services/types';
import { buildDocument, buildUnit } from '@test/builders';
import { buildBlankPng } from '@test/fakes/blankPng';
import { buildPickedFile } from '@test/fakes/fakeServices';
import { buildMatchLog, DUEL_BOARD } from '@test/support/boards';
import { getAlert, getButton } from '@test/support/queries';
import { readSavedDocuments, renderApp } from '@test/support/renderApp';
import { fillField, pressButton, pressButtonTwice } from '@test/support/userActions';

const CODE = encodeBoardCode(DUEL_BOARD);
const PNG = buildBlankPng({ widthPx: 8, heightPx: 8 });
const PNG_FILE_INFO = { name: 'board.png', mimeType: 'image/png' };
const MEGABYTE = 1024 * 1024;

async function pasteText(text: string, documents: BoardDocument[] = []) {
  const { services } = await renderApp({ documents, path: '/import' });
  services.clipboard.text = text;
  await pressButton('Paste');
  return services;
}

async function chooseFile(file: PickedFile | null) {
  const { services } = await renderApp({ path: '/import' });
  services.filePicker.nextFile = file;
  await pressButton('Choose file');
}

describe('a pasted code', () => {
  it('is previewed with its name, kind and turn count', async () => {
    await pasteText(encodeBoardCode(buildMatchLog('Final')));

    expect(screen.getByText('Final')).toBeOnTheScreen();
    expect(screen.getByText('Match log')).toBeOnTheScreen();
    expect(screen.getByLabelText('Turns: 2')).toBeOnTheScreen();
  });

  it('becomes a new record with new ids beside the original', async () => {
    const services = await pasteText(CODE, [DUEL_BOARD]);

    await pressButton('Import');

    const [original, imported] = await readSavedDocuments(services);
    expect(original).toEqual(DUEL_BOARD);
    expect(imported.board.name).toBe('Duel');
    expect(JSON.stringify(imported)).not.toMatch(/"id":"(board|wall|lancer|bulwark)"/);
  });

  it('is imported once on a double tap', async () => {
    const services = await pasteText(CODE);

    await pressButtonTwice('Import');

    expect(await readSavedDocuments(services)).toHaveLength(1);
  });

  it('opens in the match detail when it is a match log', async () => {
    await pasteText(encodeBoardCode(buildMatchLog('Final')));

    await pressButton('Import');

    expect(getButton('Open Playback')).toBeOnTheScreen();
  });

  it.each([
    ['Needs a newer Sortie', CODE.replace('v1', 'v2')],
    ['The code is damaged or cut off', CODE.slice(0, 200)],
    [
      'Unit 1 › move: Must be 0 to 72 in.',
      encodeBoardCode(buildDocument({ units: [buildUnit({ moveIn: 73 })] })),
    ],
    ['A board code can be at most 2 MB.', CODE.padEnd(2 * MEGABYTE + 1)],
  ])('is rejected with "%s"', async (message, text) => {
    await pasteText(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
    expect(getButton('Import')).toBeDisabled();
  });
});

it('says when the clipboard is empty', async () => {
  await pasteText('');

  expect(getAlert(/Nothing to paste/)).toBeOnTheScreen();
});

it("rejects typed text in the user's language", async () => {
  await renderApp({ path: '/import', preferences: { language: 'ja' } });

  await fillField(ja.import.code, 'hello');

  expect(getAlert(ja.import.errorTitles.invalidHeader)).toBeOnTheScreen();
});

it('shows no error for a cancelled picker', async () => {
  await chooseFile(null);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton('Choose file')).toBeEnabled();
});

describe('a picked file', () => {
  it.each([
    ['text', buildPickedFile(CODE)],
    ['an exported PNG', buildPickedFile(embedBoardCode(PNG, CODE), PNG_FILE_INFO)],
  ])('that holds %s is previewed and released', async (_, file) => {
    await chooseFile(file);

    expect(screen.getByLabelText('Units: 2')).toBeOnTheScreen();
    expect(file.wasReleased).toBe(true);
  });

  it.each([
    ['UTF-16 text', buildPickedFile(Buffer.from(CODE, 'utf16le')), /save the file as UTF-8/],
    ['a PNG without a code', buildPickedFile(PNG, PNG_FILE_INFO), /send the PNG as a file/],
  ])('that holds %s is rejected with what to do', async (_, file, message) => {
    await chooseFile(file);

    expect(getAlert(message)).toBeOnTheScreen();
  });

  it.each([
    ['A board code can be at most 2 MB.', { sizeBytes: 2 * MEGABYTE + 1 }],
    ['An image can be at most 20 MB.', { ...PNG_FILE_INFO, sizeBytes: 20 * MEGABYTE + 1 }],
  ])('is released unread with "%s"', async (message, fileInfo) => {
    const file = buildPickedFile(CODE, fileInfo);

    await chooseFile(file);

    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
    expect(file).toMatchObject({ wasRead: false, wasReleased: true });
  });

  it('that cannot be read is reported and released', async () => {
    const file = buildPickedFile(CODE, { readBytes: () => Promise.reject(new Error('readBytes failed')) });

    await chooseFile(file);

    expect(getAlert(/could not be read/)).toBeOnTheScreen();
    expect(file.wasReleased).toBe(true);
  });
});

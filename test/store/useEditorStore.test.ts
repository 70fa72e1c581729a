import { renameBoard } from '@/domain/board/boardEdits';
import { createStores } from '@/store/createStores';
import { buildDocument } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';

async function createStoresWithBoard() {
  const stores = createStores(createFakeServices());
  stores.library.getState().saveDocument(() => buildDocument());
  await stores.flushWrites();
  return stores;
}

it('keeps the undo history while another screen has the document open', async () => {
  const { editor } = await createStoresWithBoard();
  await editor.getState().openDocument('board');
  editor.getState().editDocument('board', (document) => renameBoard(document, 'Renamed'));

  await editor.getState().openDocument('board');
  editor.getState().closeDocument('board');

  expect(editor.getState().openDocuments.board).toHaveProperty('history.undoStack.length', 1);
});

it('frees the document when its last screen closes', async () => {
  const { editor } = await createStoresWithBoard();
  await editor.getState().openDocument('board');

  editor.getState().closeDocument('board');

  expect(editor.getState().openDocuments).toEqual({});
});

it('does not keep a document that was closed while it was loading', async () => {
  const { editor } = await createStoresWithBoard();
  const pendingOpen = editor.getState().openDocument('board');

  editor.getState().closeDocument('board');
  await pendingOpen;

  expect(editor.getState().openDocuments).toEqual({});
});

it('updates the Library summary when the document closes', async () => {
  const { editor, library } = await createStoresWithBoard();
  await editor.getState().openDocument('board');
  editor.getState().editDocument('board', (document) => renameBoard(document, 'Renamed'));

  editor.getState().closeDocument('board');

  expect(library.getState().summaries).toMatchObject([{ name: 'Renamed' }]);
});

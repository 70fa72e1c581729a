import { renameBoard } from '@/domain/board/boardEdits';
import {
  applyEdit,
  createEditHistory,
  redoEdit,
  undoEdit,
  type EditHistory,
} from '@/domain/board/editHistory';
import { endTurn } from '@/domain/timeline/recordStep';
import { EDIT_CONTEXT } from '@test/builders';

import { buildSkirmish } from '../editSequences';

const INITIAL_HISTORY = createEditHistory(buildSkirmish({ name: 'Initial' }));

function applyRenames(history: EditHistory, names: string[], mergeKey?: string) {
  return names.reduce(
    (result, name) => applyEdit(result, (document) => renameBoard(document, name), EDIT_CONTEXT, mergeKey),
    history,
  );
}

describe('the edit history', () => {
  it('undoes 200 edits', () => {
    const names = Array.from({ length: 200 }, (_, index) => `Name ${index}`);
    const edited = applyRenames(INITIAL_HISTORY, names);

    const result = names.reduce((history) => undoEdit(history, EDIT_CONTEXT), edited);

    expect(result.document.board.name).toBe('Initial');
  });

  it('undoes End turn', () => {
    const edited = applyEdit(INITIAL_HISTORY, endTurn, EDIT_CONTEXT);

    expect(undoEdit(edited, EDIT_CONTEXT).document).toEqual(INITIAL_HISTORY.document);
  });

  it('redoes an undone edit', () => {
    const edited = applyEdit(INITIAL_HISTORY, endTurn, EDIT_CONTEXT);

    expect(redoEdit(undoEdit(edited, EDIT_CONTEXT), EDIT_CONTEXT)).toEqual(edited);
  });

  it('has nothing to redo after a new edit', () => {
    const undone = undoEdit(applyRenames(INITIAL_HISTORY, ['First']), EDIT_CONTEXT);

    expect(applyRenames(undone, ['Second']).redoStack).toEqual([]);
  });

  it('adds no entry for an edit that changes nothing', () => {
    expect(applyRenames(INITIAL_HISTORY, ['Initial'])).toBe(INITIAL_HISTORY);
  });

  it('makes consecutive edits with one merge key one entry', () => {
    const result = applyRenames(INITIAL_HISTORY, ['D', 'Do', 'Dock'], 'field');

    expect(result).toMatchObject({
      document: { board: { name: 'Dock' } },
      undoStack: [INITIAL_HISTORY.document],
    });
  });

  it('drops a merged entry that returns to the initial value', () => {
    expect(applyRenames(INITIAL_HISTORY, ['Initia', 'Initial'], 'field')).toEqual(INITIAL_HISTORY);
  });

  it('does not merge across an undo', () => {
    const edited = applyRenames(applyRenames(INITIAL_HISTORY, ['First']), ['D'], 'field');

    const result = applyRenames(undoEdit(edited, EDIT_CONTEXT), ['Dock'], 'field');

    expect(result.undoStack.map(({ board }) => board.name)).toEqual(['Initial', 'First']);
  });

  it('sets updatedAt to the time of the edit', () => {
    const timestamp = '2027-02-01T00:00:00.000Z';

    const result = applyEdit(INITIAL_HISTORY, endTurn, { ...EDIT_CONTEXT, timestamp });

    expect(result.document.board.updatedAt).toBe(timestamp);
  });
});

import { copyDocument, createBranch, createMatchLog } from '@/domain/board/documentCopies';
import { setDialIndex } from '@/domain/board/pilotEdits';
import { setTerrainDestroyed } from '@/domain/board/shapeEdits';
import type { BoardDocument } from '@/domain/board/types';
import { endStep, endTurn } from '@/domain/timeline/recordStep';
import { getCurrentTurnStep, isGameOver } from '@/domain/timeline/turnStep';
import { buildDocument, buildMatchMeta, EDIT_CONTEXT } from '@test/builders';

import { applyPlayEdits, buildSkirmish, launchWasp, moveLancer } from '../editSequences';

/** Its snapshots are the deployment, steps 1 and 2 of turn 1, and step 1 of turn 2. */
const match = applyPlayEdits(
  buildSkirmish(),
  moveLancer(9, 22),
  endStep,
  launchWasp,
  (document) => setDialIndex(document, 'kestrel', 2),
  (document) => setTerrainDestroyed(document, 'wall', true),
  endTurn,
  moveLancer(12, 26),
  endTurn,
);

function listIds({ board, terrain, units, pilots, snapshots }: BoardDocument) {
  return [board, ...terrain, ...units, ...pilots, ...snapshots].map(({ id }) => id);
}

describe('copyDocument', () => {
  it('shares no id with its source', () => {
    const copy = copyDocument(match, EDIT_CONTEXT);

    expect(listIds(copy).filter((id) => listIds(match).includes(id))).toEqual([]);
  });

  it('truncates a long name to fit the suffix', () => {
    const copy = copyDocument(buildDocument({ name: '🤖'.repeat(60) }), EDIT_CONTEXT, ' copy');

    expect(copy.board.name).toBe(`${'🤖'.repeat(55)} copy`);
  });
});

describe('createBranch', () => {
  it('has the units, dials and terrain of its snapshot', () => {
    const branch = createBranch(match, 1, '', EDIT_CONTEXT);

    expect(branch.units).toMatchObject([{ name: 'Lancer', x: 9, y: 22 }, { name: 'Bulwark' }]);
    expect(branch.pilots).toMatchObject([{ currentDialIndex: 0 }]);
    expect(branch.terrain[0].destroyed).toBeUndefined();
  });

  it('keeps the history through its snapshot', () => {
    expect(createBranch(match, 1, '', EDIT_CONTEXT).snapshots).toMatchObject([{ step: 0 }, { step: 1 }]);
  });

  it.each([
    ['the deployment', 0, { turn: 1, step: 1 }],
    ['a step', 1, { turn: 1, step: 2 }],
    ['the end of a turn', 2, { turn: 2, step: 1 }],
    ['the end of the last turn', 3, { turn: 3, step: 1 }],
  ])('resumes right after %s', (_, snapshotIndex, expected) => {
    const branch = createBranch(match, snapshotIndex, '', EDIT_CONTEXT);

    expect(getCurrentTurnStep(branch.board)).toEqual(expected);
  });

  it('resumes at turn 1 after a deployment that a later turn follows', () => {
    const document = applyPlayEdits(buildSkirmish({ currentTurn: 5 }), endStep);

    const branch = createBranch(document, 0, '', EDIT_CONTEXT);

    expect(getCurrentTurnStep(branch.board)).toEqual({ turn: 1, step: 1 });
  });

  it('turns a match log into a plain board', () => {
    const log = createMatchLog(match, buildMatchMeta(), EDIT_CONTEXT);

    const branch = createBranch(log, 1, ' T1 S1', EDIT_CONTEXT);

    expect(branch).toMatchObject({ board: { kind: 'board', name: 'Test board T1 S1' }, meta: null });
  });

  it('is read-only only from the snapshot that closed turn 99', () => {
    const document = applyPlayEdits(buildSkirmish({ currentTurn: 99 }), endStep, endTurn);

    const branches = [1, 2].map((index) => createBranch(document, index, '', EDIT_CONTEXT));

    expect(branches.map(isGameOver)).toEqual([false, true]);
  });
});

describe('createMatchLog', () => {
  const meta = buildMatchMeta();

  it('is a record of its own with the metadata', () => {
    const log = createMatchLog(match, meta, EDIT_CONTEXT);

    expect(log).toMatchObject({ board: { kind: 'matchLog' }, meta });
    expect(log.board.id).not.toBe(match.board.id);
  });

  it.each([1, 20])('records the unrecorded moves of step %i as its last step', (currentStep) => {
    const document = applyPlayEdits(buildSkirmish({ currentStep }), moveLancer(9, 22));

    const log = createMatchLog(document, meta, EDIT_CONTEXT);

    expect(log.snapshots.at(-1)).toMatchObject({ turn: 1, step: currentStep, units: [{ x: 9, y: 22 }] });
  });

  it('adds no empty step', () => {
    expect(createMatchLog(match, meta, EDIT_CONTEXT).snapshots).toHaveLength(4);
  });

  it('gives an unplayed board a deployment to play back', () => {
    expect(createMatchLog(buildSkirmish(), meta, EDIT_CONTEXT).snapshots).toMatchObject([
      { turn: 1, step: 0 },
    ]);
  });
});

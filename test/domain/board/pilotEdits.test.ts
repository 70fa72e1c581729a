import { removePilot, savePilot, setDialIndex, toPilotDraft } from '@/domain/board/pilotEdits';
import type { BoardDocument } from '@/domain/board/types';
import { endStep } from '@/domain/timeline/recordStep';
import { buildDocument, buildPilot, buildUnit, EDIT_CONTEXT } from '@test/builders';

import { applyPlayEdits, buildSkirmish } from '../editSequences';

const DRAFT = toPilotDraft(buildPilot());

/** Its snapshots record dial indexes 0, 1 and 2. */
const match = applyPlayEdits(
  buildSkirmish(),
  (document) => setDialIndex(document, 'kestrel', 1),
  endStep,
  (document) => setDialIndex(document, 'kestrel', 2),
  endStep,
);

function removeDialStep(removedIndex: number) {
  const dialSteps = DRAFT.dialSteps.filter((_, index) => index !== removedIndex);
  return savePilot(match, 'lancer', { ...DRAFT, dialSteps }, EDIT_CONTEXT);
}

function getRecordedIndexes({ snapshots }: BoardDocument) {
  return snapshots.map(({ units }) => units[0].dialIndex);
}

describe('savePilot', () => {
  it('links a new pilot to its mech', () => {
    const result = savePilot(buildDocument({ units: [buildUnit()] }), 'lancer', DRAFT, EDIT_CONTEXT);

    expect(result.pilots).toEqual([{ ...buildPilot(), id: result.units[0].pilotId }]);
  });

  it('refuses a drone', () => {
    const document = buildDocument({ units: [buildUnit({ type: 'drone' })] });

    expect(savePilot(document, 'lancer', DRAFT, EDIT_CONTEXT)).toBe(document);
  });

  it.each([
    [0, [null, 0, 1]],
    [1, [0, null, 1]],
    [2, [0, 1, null]],
  ])('without step %i, records %j', (removedIndex, expected) => {
    expect(getRecordedIndexes(removeDialStep(removedIndex))).toEqual(expected);
  });

  it('keeps the dial on its step when an earlier one is removed', () => {
    expect(removeDialStep(0).pilots[0].currentDialIndex).toBe(1);
  });

  it('resets the dial when its step is removed', () => {
    expect(removeDialStep(2).pilots[0].currentDialIndex).toBe(0);
  });
});

describe('removePilot', () => {
  it('unlinks the pilot', () => {
    const result = removePilot(match, 'lancer');

    expect(result.pilots).toEqual([]);
    expect(result.units[0].pilotId).toBeNull();
  });

  it('nulls every recorded index', () => {
    expect(getRecordedIndexes(removePilot(match, 'lancer'))).toEqual([null, null, null]);
  });
});

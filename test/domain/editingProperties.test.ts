import * as fc from 'fast-check';

import { copyDocument, createBranch, createMatchLog } from '@/domain/board/documentCopies';
import { createEditHistory } from '@/domain/board/editHistory';
import { findById, findPilot, getCurrentDialStep } from '@/domain/board/lookup';
import type { BoardDocument, BoardPosition } from '@/domain/board/types';
import { validateDocument } from '@/domain/board/validateDocument';
import { endTurn } from '@/domain/timeline/recordStep';
import { getRecordedStep } from '@/domain/timeline/stepChanges';
import { documentArbitrary } from '@test/arbitraries';
import {
  buildDocument,
  buildMarker,
  buildMatchMeta,
  buildTerrainPiece,
  buildUnit,
  EDIT_CONTEXT,
} from '@test/builders';

import { editingAction, type EditingAction } from './editingActions';
import { applyPlayEdits, buildSkirmish } from './editSequences';

const SEED = 20270106;

const actionSequence = fc.array(editingAction, { maxLength: 60, size: 'max' });

/** Unplayed boards, some with counters that reach step 20 and the end of turn 99 within a sequence. */
const unplayedDocument = fc.constantFrom(
  buildSkirmish(),
  buildSkirmish({ currentStep: 18 }),
  buildSkirmish({ currentTurn: 97 }),
  buildSkirmish({ currentTurn: 99, currentStep: 19 }),
  buildDocument({ widthIn: 12, heightIn: 12 }),
);

const nearlyFullDocument = buildDocument({
  terrain: Array.from({ length: 59 }, (_, index) => buildTerrainPiece({ id: `piece-${index}` })),
  markers: Array.from({ length: 29 }, (_, index) => buildMarker({ id: `marker-${index}` })),
  units: Array.from({ length: 39 }, (_, index) => buildUnit({ id: `unit-${index}` })),
});

/** Returns each action's name with the documents before and after it. */
function runActions(document: BoardDocument, actions: EditingAction[]) {
  let history = createEditHistory(document);
  return actions.map(({ name, apply }) => {
    const before = history.document;
    history = apply(history, EDIT_CONTEXT);
    return { name, before, after: history.document };
  });
}

function findViolations(documents: BoardDocument[]) {
  return documents.map(validateDocument).flatMap((result) => (result.ok ? [] : [result.violation]));
}

/** Returns the copy, the match log and the branch at `branchIndex` modulo the snapshot count. */
function deriveDocuments(document: BoardDocument, branchIndex: number) {
  const snapshotCount = document.snapshots.length;
  const copies = [
    copyDocument(document, EDIT_CONTEXT, ' (copy)'),
    createMatchLog(document, buildMatchMeta(), EDIT_CONTEXT),
  ];
  if (snapshotCount === 0) return copies;
  return [...copies, createBranch(document, branchIndex % snapshotCount, ' (branch)', EDIT_CONTEXT)];
}

/** Returns the values of `position` that a snapshot records. A dial step is identified by its label. */
function describePosition(position: BoardPosition) {
  return {
    units: position.units.map((unit) => {
      const { id, x, y, facingDeg, destroyed, waypoints } = unit;
      const pilot = findPilot(position, unit);
      return {
        id,
        x,
        y,
        facingDeg,
        destroyed,
        waypoints,
        dialLabel: pilot && getCurrentDialStep(pilot).label,
      };
    }),
    destroyedPieceIds: position.terrain.filter((piece) => piece.destroyed).map((piece) => piece.id),
  };
}

/** Describes `position` less the units, pieces and dial steps that `document` no longer has. */
function describeRemainder(position: BoardPosition, document: BoardDocument) {
  const { units, destroyedPieceIds } = describePosition(position);
  return {
    units: units.flatMap((state) => {
      const unit = findById(document.units, state.id);
      if (!unit) return [];
      const dialStep = findPilot(document, unit)?.dialSteps.find(({ label }) => label === state.dialLabel);
      return [{ ...state, dialLabel: dialStep?.label }];
    }),
    destroyedPieceIds: destroyedPieceIds.filter((id) => findById(document.terrain, id)),
  };
}

describe('any sequence of editing actions', () => {
  it('keeps the document, its branches, its match log and its copy valid', () => {
    const startDocument = fc.oneof(
      { weight: 8, arbitrary: unplayedDocument },
      { weight: 8, arbitrary: documentArbitrary },
      { weight: 1, arbitrary: fc.constant(nearlyFullDocument) },
    );
    const property = fc.property(startDocument, actionSequence, (document, actions) => {
      const documents = new Set(runActions(document, actions).map(({ after }) => after));

      [...documents].forEach((edited, index) => {
        expect(findViolations([edited, ...deriveDocuments(edited, index)])).toEqual([]);
      });
    });

    fc.assert(property, { seed: SEED, numRuns: 40 });
  });

  it('replays each snapshot as the board stood when it was recorded, in any order', () => {
    const jumps = fc.array(fc.nat());
    const property = fc.property(
      unplayedDocument,
      actionSequence,
      jumps,
      (unplayed, actions, jumpIndexes) => {
        // A first recorded step fixes the deployment, which Data Mode edits would otherwise change.
        const started = applyPlayEdits(unplayed, endTurn);
        const transitions = runActions(started, actions);
        const document = transitions.at(-1)?.after ?? started;
        const shownPositions: BoardPosition[] = [unplayed, unplayed];
        for (const { name, before, after } of transitions) {
          const isRecording = name !== 'redo' && after.snapshots.length > before.snapshots.length;
          if (isRecording) shownPositions[before.snapshots.length] = before;
        }
        const forward = [...document.snapshots.keys()];
        const backward = [...forward].reverse();

        for (const index of [...forward, ...backward, ...jumpIndexes.map((jump) => jump % forward.length)]) {
          const { position } = getRecordedStep(document, index);

          expect(describePosition(position)).toEqual(describeRemainder(shownPositions[index], document));
        }
      },
    );

    fc.assert(property, { seed: SEED, numRuns: 100 });
  });

  it('adds an undo entry only for an edit that changes a stored value', () => {
    const property = fc.property(unplayedDocument, actionSequence, (document, actions) => {
      const emptyEdits = runActions(document, actions).filter(
        ({ before, after }) => before !== after && JSON.stringify(before) === JSON.stringify(after),
      );

      expect(emptyEdits.map(({ name }) => name)).toEqual([]);
    });

    fc.assert(property, { seed: SEED, numRuns: 50 });
  });
});

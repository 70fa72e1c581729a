import * as fc from 'fast-check';

import { summarizeDocument } from '@/domain/board/boardSummary';
import type { BoardDocument } from '@/domain/board/types';
import type { Persistence } from '@/storage/createPersistence';
import { buildDocument } from '@test/builders';
import type { FakeStorage } from '@test/fakes/fakeStorage';
import { buildLongNotesDocument } from '@test/fixtures/documents';

import { listKeys, openWithDocuments, reopenPersistence } from './openPersistence';

type StateKind = 'absent' | 'small' | 'split';
/** Null is a board that does not exist. */
type BoardState = BoardDocument | null;
type Faults = Partial<Pick<FakeStorage, 'capacityBytes' | 'remainingWriteCount' | 'rejectedKeys'>>;

interface Transition {
  boardId: string;
  previousState: BoardState;
  newState: BoardState;
}

const PARTS_PER_SPLIT_DOCUMENT = 2;
/** Dirty flag, two new parts, pointer, two old parts, index, and the flag's removal. */
const MAX_WRITES_PER_TRANSITION = 8;

jest.useFakeTimers();

function buildState(kind: StateKind, id: string, name: string): BoardState {
  if (kind === 'absent') return null;
  return kind === 'small' ? buildDocument({ id, name }) : buildLongNotesDocument(id, name);
}

function buildTransition(boardId: string, previousKind: StateKind, newKind: StateKind): Transition {
  return {
    boardId,
    previousState: buildState(previousKind, boardId, '旧'),
    newState: buildState(newKind, boardId, '新'),
  };
}

async function runTransitions(transitions: Transition[], faults: Faults) {
  const context = await openWithDocuments(...transitions.flatMap(({ previousState }) => previousState ?? []));
  const { storage, persistence } = context;
  await persistence.loadLibrary();
  Object.assign(storage, faults);
  for (const { boardId, newState } of transitions) {
    if (newState) persistence.saveDocument(newState);
    else persistence.deleteDocument(boardId);
  }
  await persistence.flushWrites();
  jest.clearAllTimers();
  return context;
}

async function loadState(persistence: Persistence, boardId: string): Promise<BoardState> {
  const result = await persistence.loadDocument(boardId);
  expect(result.status).not.toBe('unreadable');
  return result.status === 'ready' ? result.document : null;
}

/**
 * Relaunches after `faults`. Each board must be in its new state or, if a write error was reported, its
 * previous one. Its Library row must match, and no dirty flag or orphaned part may remain.
 */
async function expectRecovery(transitions: Transition[], faults: Faults): Promise<void> {
  const interrupted = await runTransitions(transitions, faults);
  const hasReportedError = interrupted.onWriteError.mock.calls.length > 0;

  const { storage, persistence } = reopenPersistence(interrupted.storage);
  const { summaries } = await persistence.loadLibrary();
  await persistence.flushWrites();

  let expectedPartCount = 0;
  for (const { boardId, previousState, newState } of transitions) {
    const state = await loadState(persistence, boardId);
    expect(hasReportedError ? [previousState, newState] : [newState]).toContainEqual(state);
    expect(summaries.filter(({ id }) => id === boardId)).toEqual(state ? [summarizeDocument(state)] : []);
    if (state?.snapshots.length) expectedPartCount += PARTS_PER_SPLIT_DOCUMENT;
  }
  expect(listKeys(storage, 'part:')).toHaveLength(expectedPartCount);
  expect(listKeys(storage, 'dirty:')).toEqual([]);
}

describe('a relaunch', () => {
  it.each<[StateKind, StateKind]>([
    ['absent', 'small'],
    ['absent', 'split'],
    ['small', 'small'],
    ['small', 'split'],
    ['small', 'absent'],
    ['split', 'small'],
    ['split', 'split'],
    ['split', 'absent'],
  ])('recovers from a crash at each write from %s to %s', async (previousKind, newKind) => {
    const transition = buildTransition('yard', previousKind, newKind);

    for (let writeCount = 0; writeCount <= MAX_WRITES_PER_TRANSITION; writeCount += 1) {
      await expectRecovery([transition], { remainingWriteCount: writeCount });
    }
  });

  it('recovers from 1,000 fault schedules over several boards', async () => {
    const stateKind = fc.oneof(
      { arbitrary: fc.constant('small'), weight: 14 },
      { arbitrary: fc.constant('absent'), weight: 5 },
      { arbitrary: fc.constant('split'), weight: 1 },
    );
    const transitions = fc
      .array(fc.tuple(stateKind, stateKind), { minLength: 1, maxLength: 3 })
      .map((kindPairs) => kindPairs.map((kinds, index) => buildTransition(`id-${index}`, ...kinds)));
    const faults = fc.record(
      {
        remainingWriteCount: fc.nat(12),
        capacityBytes: fc.oneof(fc.nat(2000), fc.nat(6_000_000)),
        rejectedKeys: fc.subarray(['index', 'board:id-0', 'dirty:id-1', 'part:1:1:board:id-0'], {
          maxLength: 1,
        }),
      },
      { requiredKeys: [] },
    );

    await fc.assert(fc.asyncProperty(transitions, faults, expectRecovery), { seed: 1, numRuns: 1000 });
  });
});

import * as fc from 'fast-check';

import type { BoardDocument, BoardPosition } from '@/domain/board/types';
import { validateDocument } from '@/domain/board/validateDocument';
import { decodeBoardFile } from '@/domain/boardCode/decodeBoardFile';
import { encodeBoardCode } from '@/domain/boardCode/encodeBoardCode';
import { createExportCode } from '@/domain/boardCode/exportDocument';
import { createImageCode, embedBoardCode } from '@/domain/boardCode/imageCode';
import { getPositionAt } from '@/domain/timeline/positionAt';
import { findSnapshotIndex } from '@/domain/timeline/turnStep';
import { documentArbitrary } from '@test/arbitraries';
import { readFixtureBytes, readFixtureText } from '@test/fixtures/readFixture';

import { decodeDocument } from './decodeDocument';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const MUTATION_RUN_OPTIONS = { seed: 1, numRuns: 400 };

/** Gives every absent optional field its empty value, so that equivalent documents are equal. */
function fillOptionalFields(document: BoardDocument): BoardDocument {
  return {
    ...document,
    board: { ...document.board, currentNote: document.board.currentNote ?? '' },
    terrain: document.terrain.map((piece) => ({ ...piece, destroyed: piece.destroyed ?? false })),
    units: document.units.map((unit) => ({ ...unit, waypoints: unit.waypoints ?? [] })),
    snapshots: document.snapshots.map((snapshot) => ({
      ...snapshot,
      destroyedTerrainIds: snapshot.destroyedTerrainIds ?? [],
      units: snapshot.units.map((state) => ({ ...state, waypoints: state.waypoints ?? [] })),
    })),
  };
}

function listPoses({ units }: BoardPosition): object[] {
  return units.map(({ name, x, y, facingDeg, destroyed }) => ({ name, x, y, facingDeg, destroyed }));
}

function expectErrorOrValidDocument(bytes: Uint8Array): void {
  const result = decodeBoardFile(bytes);
  expect(!result.ok || validateDocument(result.document).ok).toBe(true);
}

describe('any valid document', () => {
  it('round-trips as text', () => {
    const property = fc.property(documentArbitrary, (document) => {
      const decoded = decodeDocument(encodeBoardCode(document));

      expect(fillOptionalFields(decoded)).toEqual(fillOptionalFields(document));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('reads the same from a PNG as from text', () => {
    const png = readFixtureBytes('one-pixel.png');
    const property = fc.property(documentArbitrary.map(encodeBoardCode), (code) => {
      expect(decodeBoardFile(embedBoardCode(png, code))).toEqual({
        ok: true,
        document: decodeDocument(code),
      });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('reads the same without padding and with any text around it', () => {
    const property = fc.property(documentArbitrary, fc.string(), fc.string(), (document, prefix, suffix) => {
      const code = encodeBoardCode(document);

      expect(decodeDocument(prefix + code.replaceAll('=', '') + suffix)).toEqual(decodeDocument(code));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('exports each position as a valid document, as text and for an image', () => {
    const property = fc.property(documentArbitrary, (document) => {
      for (const snapshotIndex of [null, ...document.snapshots.keys()]) {
        const expectedPoses = listPoses(
          snapshotIndex === null ? document : getPositionAt(document, snapshotIndex),
        );
        const textCode = createExportCode(document, { kind: 'position', snapshotIndex });

        expect(listPoses(decodeDocument(textCode))).toEqual(expectedPoses);
        expect(listPoses(decodeDocument(createImageCode(document, snapshotIndex)))).toEqual(expectedPoses);
      }
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('exports any turn range as a valid document that replays the same', () => {
    const turn = fc.constantFrom(1, 2, 3, 4, 99);
    const property = fc.property(documentArbitrary, turn, turn, (document, ...turns) => {
      const range = { firstTurn: Math.min(...turns), lastTurn: Math.max(...turns) };

      const partial = decodeDocument(createExportCode(document, { kind: 'turns', ...range }));

      partial.snapshots.forEach((snapshot, index) => {
        const sourceIndex = findSnapshotIndex(document.snapshots, snapshot);
        expect(listPoses(getPositionAt(partial, index))).toEqual(
          listPoses(getPositionAt(document, sourceIndex)),
        );
      });
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('a damaged file yields an error or a valid document', () => {
  const FILE_PATHS = ['v1/match-log.txt', 'v1/position.png'];

  it.each(FILE_PATHS)('for every truncation of %s', (path) => {
    const bytes = readFixtureBytes(path);

    for (const length of bytes.keys()) expectErrorOrValidDocument(bytes.subarray(0, length));
  });

  it.each(FILE_PATHS)('for bytes inserted in, removed from or replaced in %s', (path) => {
    const bytes = [...readFixtureBytes(path)];
    const mutatedBytes = fc
      .tuple(fc.nat(bytes.length), fc.nat(4), fc.uint8Array({ maxLength: 4 }))
      .map(([offset, removedCount, inserted]) =>
        Uint8Array.from(bytes.toSpliced(offset, removedCount, ...inserted)),
      );

    fc.assert(fc.property(mutatedBytes, expectErrorOrValidDocument), MUTATION_RUN_OPTIONS);
  });

  it('for any field replaced with any JSON value', () => {
    const json = readFixtureText('v1/match-log.json');
    const fieldNames = [...json.matchAll(/"(\w+)":/g)].map(([, fieldName]) => fieldName);
    const mutatedBytes = fc
      .tuple(fc.constantFrom(...fieldNames), fc.jsonValue({ maxDepth: 1 }))
      .map(([fieldName, replacement]) =>
        JSON.stringify(JSON.parse(json, (key, value) => (key === fieldName ? replacement : value))),
      )
      .map((mutatedJson) => Buffer.from(`TACBOARD v1\n${Buffer.from(mutatedJson).toString('base64')}`));

    fc.assert(fc.property(mutatedBytes, expectErrorOrValidDocument), MUTATION_RUN_OPTIONS);
  });
});

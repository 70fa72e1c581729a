import { summarizeTurns } from '@/domain/timeline/turnSummaries';
import {
  getLabelledTurns,
  getSnapshotAt,
  getSnapshotOffset,
  getTurnExtent,
} from '@/domain/view/scrubberScale';
import { buildSnapshot } from '@test/builders';

const WIDTH = 340;
const TURNS = summarizeTurns(
  Array.from({ length: 99 }, (_, index) => buildSnapshot({ turn: index + 1, step: 1 })),
);
const TURN_SCALE = { width: WIDTH, snapshotCount: 99 };

describe.each([1, 2, 1981])('a scrubber of %i snapshots', (snapshotCount) => {
  const scale = { width: WIDTH, snapshotCount };

  it('selects each snapshot at its offset', () => {
    const indexes = [...Array(snapshotCount).keys()];

    expect(indexes.map((index) => getSnapshotAt(getSnapshotOffset(index, scale), scale))).toEqual(indexes);
  });

  it('selects the first and the last past its ends', () => {
    expect([-50, WIDTH + 50].map((offset) => getSnapshotAt(offset, scale))).toEqual([0, snapshotCount - 1]);
  });
});

describe('getTurnExtent', () => {
  it('divides the whole track without gaps', () => {
    const extents = TURNS.map((turn) => getTurnExtent(turn, TURN_SCALE));

    expect([...extents.map(({ start }) => start), WIDTH]).toEqual([0, ...extents.map(({ end }) => end)]);
  });
});

describe('getLabelledTurns', () => {
  it('gives each label room before the next and before the end of the track', () => {
    const offsets = getLabelledTurns(TURNS, TURN_SCALE, 30).map(({ offset }) => offset);

    const widths = offsets.map((offset, index) => (offsets[index + 1] ?? WIDTH) - offset);
    expect(offsets[0]).toBe(0);
    expect(Math.min(...widths)).toBeGreaterThanOrEqual(30);
  });
});

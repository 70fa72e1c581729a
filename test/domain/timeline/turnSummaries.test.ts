import { getFirstStepIndex, summarizeTurns } from '@/domain/timeline/turnSummaries';
import { buildSnapshot, buildUnitState } from '@test/builders';

const SNAPSHOTS = [
  buildSnapshot({ units: [buildUnitState()] }),
  buildSnapshot({ step: 1, note: 'Advance' }),
  buildSnapshot({ step: 2, units: [buildUnitState({ destroyed: true })] }),
  buildSnapshot({ turn: 2, step: 1, note: 'Retreat', units: [buildUnitState({ x: 9, destroyed: true })] }),
];

describe('summarizeTurns', () => {
  it('does not count the deployment as a step', () => {
    expect(summarizeTurns(SNAPSHOTS).map(({ stepCount }) => stepCount)).toEqual([2, 1]);
  });

  it('groups notes by turn', () => {
    expect(summarizeTurns(SNAPSHOTS).map(({ notes }) => notes)).toEqual([
      [{ snapshotIndex: 1, text: 'Advance' }],
      [{ snapshotIndex: 3, text: 'Retreat' }],
    ]);
  });

  it('lists a loss once, at the step that destroyed the unit', () => {
    expect(summarizeTurns(SNAPSHOTS).flatMap(({ losses }) => losses)).toEqual([
      { snapshotIndex: 2, unitId: 'lancer' },
    ]);
  });
});

describe('getFirstStepIndex', () => {
  it('skips the deployment', () => {
    expect(summarizeTurns(SNAPSHOTS).map(getFirstStepIndex)).toEqual([1, 3]);
  });

  it('is the deployment while no step is recorded', () => {
    expect(summarizeTurns([buildSnapshot()]).map(getFirstStepIndex)).toEqual([0]);
  });
});

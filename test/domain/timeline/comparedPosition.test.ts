import { getComparedPosition, getComparisonTurnStep } from '@/domain/timeline/comparedPosition';
import { endStep, endTurn } from '@/domain/timeline/recordStep';

import { applyPlayEdits, buildSkirmish, moveLancer } from '../editSequences';

describe('getComparedPosition', () => {
  const document = applyPlayEdits(
    buildSkirmish(),
    moveLancer(7, 18),
    endTurn,
    moveLancer(8, 18),
    endStep,
    moveLancer(9, 18),
  );

  it.each([
    ['the deployment', { turn: 1, step: 0 }, { turn: 1, step: 0 }, 6],
    ['the same step', { turn: 2, step: 1 }, { turn: 2, step: 1 }, 8],
    ['the nearest earlier step', { turn: 1, step: 5 }, { turn: 1, step: 1 }, 7],
    ['the open step for any later one', { turn: 9, step: 1 }, { turn: 2, step: 2 }, 9],
  ])('returns %s', (_, requested, expectedTurnStep, expectedX) => {
    const { position, turnStep } = getComparedPosition(document, requested);

    expect(turnStep).toMatchObject(expectedTurnStep);
    expect(position.units[0].x).toBe(expectedX);
  });

  it('returns an unplayed board as its deployment', () => {
    const plan = buildSkirmish();

    expect(getComparedPosition(plan, { turn: 3, step: 2 })).toEqual({
      position: plan,
      turnStep: { turn: 1, step: 0 },
    });
  });
});

describe('getComparisonTurnStep', () => {
  it('is the open step once a unit has moved', () => {
    const document = applyPlayEdits(buildSkirmish(), endTurn, moveLancer(7, 18));

    expect(getComparisonTurnStep(document)).toEqual({ turn: 2, step: 1 });
  });

  it('matches the start of a turn with the end of a longer previous turn', () => {
    const document = applyPlayEdits(buildSkirmish(), endTurn);
    const longerGame = applyPlayEdits(buildSkirmish(), endStep, endStep, endTurn, endStep);

    const { turnStep } = getComparedPosition(longerGame, getComparisonTurnStep(document));

    expect(turnStep).toMatchObject({ turn: 1, step: 3 });
  });
});

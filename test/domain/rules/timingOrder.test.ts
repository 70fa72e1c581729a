import { setUnitDestroyed } from '@/domain/board/unitEdits';
import { getTimingOrder } from '@/domain/rules/timingOrder';
import { buildDocument, buildEnemy, buildPilot, buildUnit } from '@test/builders';

describe('getTimingOrder', () => {
  const document = buildDocument({
    units: [
      buildUnit({ pilotId: 'kestrel' }),
      buildEnemy({ pilotId: 'heron' }),
      buildUnit({ id: 'unpiloted' }),
    ],
    pilots: [
      buildPilot({ currentDialIndex: 2 }),
      buildPilot({ id: 'heron', unitId: 'bulwark', currentDialIndex: 1 }),
    ],
  });

  it('lists the piloted mechs by chosen value, lowest first', () => {
    expect(getTimingOrder(document).map(({ unit, dialStep }) => [unit.id, dialStep.value])).toEqual([
      ['bulwark', 4],
      ['lancer', 7],
    ]);
  });

  it('omits a destroyed mech', () => {
    expect(getTimingOrder(setUnitDestroyed(document, 'bulwark', true))).toMatchObject([
      { unit: { id: 'lancer' } },
    ]);
  });
});

import { savePilot, setDialIndex, toPilotDraft } from '@/domain/board/pilotEdits';
import type { DocumentEdit } from '@/domain/board/types';
import { deleteUnit, setUnitFacing, setUnitProfile } from '@/domain/board/unitEdits';
import { getOpenMoves, pinWaypoint } from '@/domain/timeline/moves';
import { getPositionAt } from '@/domain/timeline/positionAt';
import { endStep, endTurn } from '@/domain/timeline/recordStep';
import { buildPilot, buildUnit } from '@test/builders';

import { applyDataEdit, applyPlayEdits, buildSkirmish, launchWasp, moveLancer } from '../editSequences';

const growLancer: DocumentEdit = (document) =>
  setUnitProfile(document, 'lancer', buildUnit({ baseRadiusIn: 3 }), 'A');

describe('toPlayModeEdit', () => {
  it('records the position before the first change as the deployment', () => {
    const result = applyPlayEdits(buildSkirmish(), moveLancer(9, 22));

    expect(result.snapshots).toMatchObject([
      {
        turn: 1,
        step: 0,
        units: [
          { x: 6, y: 18 },
          { x: 30, y: 18 },
        ],
      },
    ]);
  });

  it('records no deployment for an edit that changes nothing', () => {
    const document = buildSkirmish();

    expect(applyPlayEdits(document, moveLancer(6, 18))).toBe(document);
  });

  it('refuses edits after turn 99', () => {
    const document = applyPlayEdits(buildSkirmish({ currentTurn: 99 }), endTurn);

    expect(applyPlayEdits(document, moveLancer(9, 22))).toBe(document);
  });
});

describe('toDataModeEdit', () => {
  const moved = applyPlayEdits(buildSkirmish(), moveLancer(9, 35));

  it('records no deployment', () => {
    expect(applyDataEdit(buildSkirmish(), moveLancer(3, 3)).snapshots).toEqual([]);
  });

  it('applies a move to the deployment', () => {
    const result = applyDataEdit(moved, moveLancer(3, 3));

    expect(getPositionAt(result, 0).units[0]).toMatchObject({ x: 3, y: 3 });
  });

  it('leaves no open move through the waypoints of a redeployed unit', () => {
    const result = applyDataEdit(pinWaypoint(moved, 'lancer'), moveLancer(3, 3));

    expect(getOpenMoves(result)).toEqual([]);
  });

  it('applies a facing to the deployment without the unrecorded move', () => {
    const result = applyDataEdit(moved, (document) => setUnitFacing(document, 'lancer', 90));

    expect(getPositionAt(result, 0).units[0]).toMatchObject({ x: 6, y: 18, facingDeg: 90 });
  });

  it('keeps the deployed position when a grown base is pushed off the edge that it moved to', () => {
    const result = applyDataEdit(moved, growLancer);

    expect(result.units[0]).toMatchObject({ x: 9, y: 33 });
    expect(getPositionAt(result, 0).units[0]).toMatchObject({ x: 6, y: 18 });
  });

  it('keeps a grown base on the board in the deployment', () => {
    const document = applyPlayEdits(applyDataEdit(buildSkirmish(), moveLancer(1, 18)), moveLancer(9, 18));

    const result = applyDataEdit(document, growLancer);

    expect(getPositionAt(result, 0).units[0]).toMatchObject({ x: 3, y: 18 });
  });

  it('adds a new unit to the deployment', () => {
    expect(getPositionAt(applyDataEdit(moved, launchWasp), 0).units).toHaveLength(3);
  });

  it('removes a deleted unit from the deployment', () => {
    const result = applyDataEdit(moved, (document) => deleteUnit(document, 'lancer'));

    expect(result.snapshots[0].units).toMatchObject([{ unitId: 'bulwark' }]);
  });

  it('keeps a unit launched in Play Mode out of the deployment', () => {
    const result = applyDataEdit(applyPlayEdits(moved, launchWasp), moveLancer(3, 3));

    expect(getPositionAt(result, 0).units).toHaveLength(2);
  });

  it('adds a new pilot to the deployment', () => {
    const result = applyDataEdit(moved, (document, context) =>
      savePilot(document, 'bulwark', toPilotDraft(buildPilot()), context),
    );

    expect(getPositionAt(result, 0).pilots).toHaveLength(2);
  });

  it('keeps an unrecorded dial turn out of the deployment when the deployed step is removed', () => {
    const draft = toPilotDraft(buildPilot());
    const withoutFirstStep = { ...draft, dialSteps: draft.dialSteps.slice(1) };

    const result = applyDataEdit(setDialIndex(moved, 'kestrel', 2), (document, context) =>
      savePilot(document, 'lancer', withoutFirstStep, context),
    );

    expect(result.snapshots[0].units[0].dialIndex).toBe(0);
  });

  it('changes no key for an edit that changes nothing', () => {
    expect(applyDataEdit(moved, (document) => document)).toStrictEqual(moved);
  });

  it('leaves the history alone once step 1 is recorded', () => {
    const document = applyPlayEdits(moved, endStep);

    expect(applyDataEdit(document, moveLancer(3, 3)).snapshots).toEqual(document.snapshots);
  });
});

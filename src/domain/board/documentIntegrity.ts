import { isWithinLimit, type Constraint, type RuleName } from './constraints';
import type { BoardDocument, BoardSize, Pilot, Unit, UnitState } from './types';
import type { Point } from '../geometry/point';
import { compareTurnSteps, getCurrentTurnStep, isGameOver } from '../timeline/turnStep';

export interface Violation {
  /** Location of the rejected value in the document's JSON, such as `['units', 2, 'x']`. */
  path: PropertyKey[];
  constraint: Constraint;
}

type Path = Violation['path'];

function createRuleViolation(rule: RuleName, path: Path): Violation {
  return { path, constraint: { kind: 'rule', rule } };
}

/** Returns the first violation in `items`. `checkItem` reports paths relative to its item. */
function checkItems<Item>(
  items: Item[] | undefined,
  listName: string,
  checkItem: (item: Item, index: number) => Violation | null,
): Violation | null {
  if (!items) return null;
  for (let index = 0; index < items.length; index += 1) {
    const violation = checkItem(items[index], index);
    if (violation) return { ...violation, path: [listName, index, ...violation.path] };
  }
  return null;
}

function checkUniqueIds(document: BoardDocument): Violation | null {
  const seenIds = new Set([document.board.id]);
  for (const listName of ['terrain', 'markers', 'units', 'pilots', 'snapshots'] as const) {
    for (const [index, { id }] of document[listName].entries()) {
      if (seenIds.has(id)) return createRuleViolation('uniqueId', [listName, index, 'id']);
      seenIds.add(id);
    }
  }
  return null;
}

function checkPointOnBoard(point: Point, board: BoardSize): Violation | null {
  const xLimit = { min: 0, max: board.widthIn };
  const yLimit = { min: 0, max: board.heightIn };
  if (!isWithinLimit(point.x, xLimit)) return { path: ['x'], constraint: { kind: 'length', ...xLimit } };
  if (!isWithinLimit(point.y, yLimit)) return { path: ['y'], constraint: { kind: 'length', ...yLimit } };
  return null;
}

function checkPoseOnBoard(pose: Unit | UnitState, board: BoardSize): Violation | null {
  return (
    checkPointOnBoard(pose, board) ??
    checkItems(pose.waypoints, 'waypoints', (waypoint) => checkPointOnBoard(waypoint, board))
  );
}

function checkDialIndex(dialIndex: number | null, pilot: Pilot | undefined, path: Path): Violation | null {
  if (dialIndex === null) return null;
  if (!pilot) return createRuleViolation('reference', path);
  const limit = { min: 0, max: pilot.dialSteps.length - 1 };
  return isWithinLimit(dialIndex, limit) ? null : { path, constraint: { kind: 'integer', ...limit } };
}

function checkUnits({ board, units, pilots }: BoardDocument): Violation | null {
  return checkItems(units, 'units', (unit) => {
    if (unit.pilotId !== null) {
      if (unit.type !== 'mech') return createRuleViolation('pilotOnMech', ['pilotId']);
      const isLinked = pilots.some((pilot) => pilot.id === unit.pilotId && pilot.unitId === unit.id);
      if (!isLinked) return createRuleViolation('reference', ['pilotId']);
    }
    return checkPoseOnBoard(unit, board);
  });
}

function checkPilots({ units, pilots }: BoardDocument): Violation | null {
  return checkItems(pilots, 'pilots', (pilot) =>
    units.some((unit) => unit.id === pilot.unitId && unit.pilotId === pilot.id)
      ? checkDialIndex(pilot.currentDialIndex, pilot, ['currentDialIndex'])
      : createRuleViolation('reference', ['unitId']),
  );
}

function checkSnapshotOrder(document: BoardDocument): Violation | null {
  const { board, snapshots } = document;
  const violation = checkItems(snapshots, 'snapshots', (snapshot, index) => {
    const isAscending = index === 0 || compareTurnSteps(snapshots[index - 1], snapshot) < 0;
    const isStepValid = snapshot.step > 0 || snapshot.turn === 1;
    return isAscending && isStepValid ? null : createRuleViolation('snapshotOrder', ['step']);
  });
  const lastSnapshot = snapshots.at(-1);
  if (violation || !lastSnapshot || isGameOver(document)) return violation;
  return compareTurnSteps(lastSnapshot, getCurrentTurnStep(board)) < 0
    ? null
    : createRuleViolation('counterOrder', ['board', 'currentStep']);
}

function checkSnapshotContents({
  board,
  terrain,
  units,
  pilots,
  snapshots,
}: BoardDocument): Violation | null {
  const unitIds = new Set(units.map((unit) => unit.id));
  const terrainIds = new Set(terrain.map((piece) => piece.id));
  const pilotsByUnitId = new Map(pilots.map((pilot) => [pilot.unitId, pilot]));

  return checkItems(snapshots, 'snapshots', (snapshot) => {
    const listedUnitIds = new Set<string>();
    return (
      checkItems(snapshot.destroyedTerrainIds, 'destroyedTerrainIds', (id) =>
        terrainIds.has(id) ? null : createRuleViolation('reference', []),
      ) ??
      checkItems(snapshot.units, 'units', (state) => {
        if (!unitIds.has(state.unitId)) return createRuleViolation('reference', ['unitId']);
        if (listedUnitIds.has(state.unitId)) return createRuleViolation('uniqueId', ['unitId']);
        listedUnitIds.add(state.unitId);
        return (
          checkPoseOnBoard(state, board) ??
          checkDialIndex(state.dialIndex, pilotsByUnitId.get(state.unitId), ['dialIndex'])
        );
      })
    );
  });
}

function checkMetaPresence({ board, meta }: BoardDocument): Violation | null {
  return (board.kind === 'matchLog') === (meta !== null)
    ? null
    : createRuleViolation('metaPresence', ['meta']);
}

/** Checks the rules that span several records of `document`, whose single values are already valid. */
export function findIntegrityViolation(document: BoardDocument): Violation | null {
  return (
    checkUniqueIds(document) ??
    checkUnits(document) ??
    checkPilots(document) ??
    checkSnapshotOrder(document) ??
    checkSnapshotContents(document) ??
    checkMetaPresence(document)
  );
}

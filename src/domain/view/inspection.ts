import type { ThreatMode } from '../analysis/threatMap';
import { findById } from '../board/lookup';
import type { Unit } from '../board/types';
import type { Point } from '../geometry/point';

export type BoardTool = 'move' | 'sight' | 'ruler';

/** One end of the ruler: a fixed point, or the centre of the unit with `unitId` wherever it stands. */
export interface RulerEnd {
  point: Point;
  unitId: string | null;
}

/** What the user is examining in Play Mode or Playback. It is never stored in a document. */
export interface Inspection {
  tool: BoardTool;
  /** The id of a unit or a terrain piece. */
  selectedId: string | null;
  ringUnitIds: string[];
  sightSourceId: string | null;
  sightTargetId: string | null;
  rulerEnds: RulerEnd[];
  isThreatShown: boolean;
  threatMode: ThreatMode;
  comparedBoardId: string | null;
}

const NO_SIGHT = { sightSourceId: null, sightTargetId: null };

export const INITIAL_INSPECTION: Inspection = {
  tool: 'move',
  selectedId: null,
  ringUnitIds: [],
  ...NO_SIGHT,
  rulerEnds: [],
  isThreatShown: false,
  threatMode: 'now',
  comparedBoardId: null,
};

/** Choosing the active tool again closes it. A finished line stays up under the Move tool. */
export function chooseTool(inspection: Inspection, tool: BoardTool): Inspection {
  if (tool === inspection.tool) return { ...inspection, tool: 'move', ...NO_SIGHT, rulerEnds: [] };
  const keepsSight = tool !== 'ruler' && inspection.sightTargetId !== null;
  const keepsRuler = tool !== 'sight' && inspection.rulerEnds.length === 2;
  return {
    ...inspection,
    tool,
    ...(keepsSight ? {} : NO_SIGHT),
    rulerEnds: keepsRuler ? inspection.rulerEnds : [],
  };
}

export function toggleThreatMap(inspection: Inspection): Inspection {
  const withMoveTool = inspection.tool === 'move' ? inspection : chooseTool(inspection, 'move');
  return { ...withMoveTool, isThreatShown: !inspection.isThreatShown };
}

/** Closes the active tool or, under the Move tool, the threat map. */
export function closeTool(inspection: Inspection): Inspection {
  return inspection.tool === 'move'
    ? { ...inspection, isThreatShown: false }
    : chooseTool(inspection, inspection.tool);
}

function addRulerEnd(inspection: Inspection, end: RulerEnd): Inspection {
  return {
    ...inspection,
    rulerEnds: inspection.rulerEnds.length === 1 ? [inspection.rulerEnds[0], end] : [end],
  };
}

/** With a line drawn, another enemy becomes the target and any other unit starts a new line. */
function chooseSightUnit(inspection: Inspection, unit: Unit, units: Unit[]): Inspection {
  const source = findById(units, inspection.sightSourceId);
  const target = findById(units, inspection.sightTargetId);
  const isFirstTarget = source && !target && unit.id !== source.id;
  const isNextTarget = source && target && unit.id !== target.id && unit.side !== source.side;
  return isFirstTarget || isNextTarget
    ? { ...inspection, sightTargetId: unit.id }
    : { ...inspection, selectedId: unit.id, sightSourceId: unit.id, sightTargetId: null };
}

/** Applies a tap on `unit`, on the board or in the unit strip. */
export function tapUnit(inspection: Inspection, unit: Unit, units: Unit[]): Inspection {
  if (inspection.tool === 'sight') return chooseSightUnit(inspection, unit, units);
  if (inspection.tool === 'ruler') return addRulerEnd(inspection, { point: unit, unitId: unit.id });
  const { ringUnitIds } = inspection;
  return {
    ...inspection,
    selectedId: unit.id,
    ringUnitIds: ringUnitIds.includes(unit.id)
      ? ringUnitIds.filter((id) => id !== unit.id)
      : [...ringUnitIds, unit.id],
  };
}

/** Applies a tap at `point` that hit no unit. `pieceId` is the terrain piece there, if any. */
export function tapBackground(inspection: Inspection, point: Point, pieceId: string | null): Inspection {
  if (inspection.tool === 'ruler') return addRulerEnd(inspection, { point, unitId: null });
  return {
    ...inspection,
    selectedId: inspection.tool === 'move' ? pieceId : null,
    ...NO_SIGHT,
    rulerEnds: [],
  };
}

/** Selects the unit and shows only its rings. */
export function focusUnit(inspection: Inspection, unitId: string): Inspection {
  return {
    ...inspection,
    tool: 'move',
    selectedId: unitId,
    ringUnitIds: [unitId],
    ...NO_SIGHT,
    rulerEnds: [],
  };
}

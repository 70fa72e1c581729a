import * as z from 'zod';

import { createNumberSchema } from './constraints';
import { labelSchema, nameSchema } from './entitySchemas';
import { LIMITS } from './limits';
import { getShapes } from './shapes';
import type { BoardDocument, BoardSize, EditContext, MatchMeta, Unit, UnitState } from './types';
import { getOutline, getOutlineBounds } from '../geometry/outline';
import { clamp, roundStored, type Point } from '../geometry/point';

/** The values of the board forms. An empty `missionName` is stored as null. */
export interface BoardSettings extends BoardSize {
  name: string;
  missionName: string;
}

export const MIN_BOARD_SIZE: BoardSize = {
  widthIn: LIMITS.boardSideIn.min,
  heightIn: LIMITS.boardSideIn.min,
};
export const DEFAULT_BOARD_SIZE: BoardSize = { widthIn: 36, heightIn: 36 };

export function createBoardSettingsSchema(minimumSize: BoardSize): z.ZodType<BoardSettings, BoardSettings> {
  return z.object({
    name: nameSchema,
    missionName: labelSchema,
    widthIn: createNumberSchema('length', { ...LIMITS.boardSideIn, min: minimumSize.widthIn }),
    heightIn: createNumberSchema('length', { ...LIMITS.boardSideIn, min: minimumSize.heightIn }),
  });
}

export function createDocument(settings: BoardSettings, context: EditContext): BoardDocument {
  const { createId, timestamp } = context;
  return {
    board: {
      id: createId(),
      ...settings,
      missionName: settings.missionName || null,
      createdAt: timestamp,
      updatedAt: timestamp,
      currentTurn: 1,
      currentStep: 1,
      kind: 'board',
    },
    terrain: [],
    markers: [],
    units: [],
    pilots: [],
    snapshots: [],
    meta: null,
  };
}

/** Returns the smallest size that cuts off nothing current or recorded. It never exceeds the present size. */
export function getMinimumBoardSize(document: BoardDocument): BoardSize {
  const extent = { x: 0, y: 0 };
  function includePoint(point: Point, radiusIn = 0): void {
    extent.x = Math.max(extent.x, point.x + radiusIn);
    extent.y = Math.max(extent.y, point.y + radiusIn);
  }
  function includePose(pose: Unit | UnitState, radiusIn?: number): void {
    includePoint(pose, radiusIn);
    pose.waypoints?.forEach((waypoint) => includePoint(waypoint, radiusIn));
  }

  const radiiByUnitId = new Map(document.units.map((unit) => [unit.id, unit.baseRadiusIn]));
  for (const unit of document.units) includePose(unit, unit.baseRadiusIn);
  for (const snapshot of document.snapshots) {
    for (const state of snapshot.units) includePose(state, radiiByUnitId.get(state.unitId));
  }
  for (const shape of getShapes(document)) {
    const { maxX, maxY } = getOutlineBounds(getOutline(shape.geometry));
    includePoint({ x: maxX, y: maxY });
  }

  return {
    widthIn: clamp(roundStored(extent.x), LIMITS.boardSideIn.min, document.board.widthIn),
    heightIn: clamp(roundStored(extent.y), LIMITS.boardSideIn.min, document.board.heightIn),
  };
}

/** Returns `document` unchanged when `settings` is smaller than `getMinimumBoardSize`. */
export function updateBoardSettings(document: BoardDocument, settings: BoardSettings): BoardDocument {
  const minimumSize = getMinimumBoardSize(document);
  if (settings.widthIn < minimumSize.widthIn || settings.heightIn < minimumSize.heightIn) return document;
  return {
    ...document,
    board: { ...document.board, ...settings, missionName: settings.missionName || null },
  };
}

export function renameBoard(document: BoardDocument, name: string): BoardDocument {
  return { ...document, board: { ...document.board, name } };
}

/** Returns a plain board unchanged, since only a match log has `meta`. */
export function setMatchMeta(document: BoardDocument, meta: MatchMeta): BoardDocument {
  return document.meta ? { ...document, meta } : document;
}

export function setUpdatedAt(document: BoardDocument, updatedAt: string): BoardDocument {
  return { ...document, board: { ...document.board, updatedAt } };
}

import type * as z from 'zod';

import type {
  boardSchema,
  markerSchema,
  matchMetaSchema,
  pilotSchema,
  snapshotSchema,
  terrainPieceSchema,
  unitProfileSchema,
  unitSchema,
  unitTemplateSchema,
} from './entitySchemas';

export type Board = z.infer<typeof boardSchema>;
export type BoardSize = Pick<Board, 'widthIn' | 'heightIn'>;
export type TerrainPiece = z.infer<typeof terrainPieceSchema>;
export type HeightClass = TerrainPiece['heightClass'];
export const HEIGHT_CLASSES: HeightClass[] = ['low', 'medium', 'tall'];
export type Marker = z.infer<typeof markerSchema>;
export type UnitProfile = z.infer<typeof unitProfileSchema>;
export type UnitType = UnitProfile['type'];
export type RangeBand = UnitProfile['ranges'][number];
export type EffectArea = UnitProfile['effectAreas'][number];
export type UnitTemplate = z.infer<typeof unitTemplateSchema>;
export type Unit = z.infer<typeof unitSchema>;
export type Side = Unit['side'];
export const SIDES: Side[] = ['A', 'B'];
export type Base = Pick<Unit, 'x' | 'y' | 'baseRadiusIn'>;
export type Pilot = z.infer<typeof pilotSchema>;
export type DialStep = Pilot['dialSteps'][number];
/** `units` may list only the units that changed since the previous snapshot. */
export type Snapshot = z.infer<typeof snapshotSchema>;
export type UnitState = Snapshot['units'][number];
export type MatchMeta = z.infer<typeof matchMetaSchema>;
export type MatchResult = MatchMeta['result'];
export const MATCH_RESULTS: MatchResult[] = ['win', 'loss', 'draw', 'unfinished'];

/** What stands on the table at one moment. */
export interface BoardPosition {
  board: Board;
  terrain: TerrainPiece[];
  markers: Marker[];
  units: Unit[];
  pilots: Pilot[];
}

/** A board or match log: its current position, history and match metadata. */
export interface BoardDocument extends BoardPosition {
  snapshots: Snapshot[];
  meta: MatchMeta | null;
}

/** The impure inputs of an edit. `timestamp` is an ISO 8601 string. */
export interface EditContext {
  createId: () => string;
  timestamp: string;
}

export type DocumentEdit = (document: BoardDocument, context: EditContext) => BoardDocument;

export interface Limit {
  min: number;
  max: number;
}

/** Inclusive limits, shared by forms, storage and import. Lengths are in inches. */
export const LIMITS = {
  nameLength: { min: 1, max: 60 },
  labelLength: { min: 0, max: 60 },
  noteLength: { min: 0, max: 2000 },
  idLength: { min: 1, max: 64 },
  boardSideIn: { min: 12, max: 72 },
  shapeCoordinateIn: { min: -72, max: 144 },
  unitCount: { min: 0, max: 40 },
  terrainCount: { min: 0, max: 60 },
  markerCount: { min: 0, max: 30 },
  vertexCount: { min: 3, max: 64 },
  baseRadiusIn: { min: 0.1, max: 6 },
  moveIn: { min: 0, max: 72 },
  rangeBandCount: { min: 0, max: 6 },
  rangeIn: { min: 0, max: 102 },
  effectAreaCount: { min: 0, max: 6 },
  effectSizeIn: { min: 0.1, max: 102 },
  coneAngleDeg: { min: 1, max: 360 },
  dialStepCount: { min: 1, max: 4 },
  dialValue: { min: 1, max: 10 },
  waypointCount: { min: 0, max: 12 },
  turn: { min: 1, max: 99 },
  step: { min: 1, max: 20 },
} as const satisfies Record<string, Limit>;

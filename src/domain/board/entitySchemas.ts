import * as z from 'zod';

import {
  createListSchema,
  createNumberSchema,
  createTextSchema,
  isWithinLimit,
  withConstraint,
} from './constraints';
import { LIMITS } from './limits';

const TWO_POINTS = { min: 2, max: 2 };

const idSchema = createTextSchema(LIMITS.idLength);
const timestampSchema = z.iso.datetime({ offset: true });
const rangeSchema = createNumberSchema('length', LIMITS.rangeIn);
const angleSchema = z
  .number()
  .refine((angleDeg) => angleDeg >= 0 && angleDeg < 360, withConstraint({ kind: 'rule', rule: 'angle' }));
const turnSchema = createNumberSchema('integer', LIMITS.turn);
const dialIndexSchema = createNumberSchema('integer', { min: 0, max: LIMITS.dialStepCount.max - 1 });

export const nameSchema = createTextSchema(LIMITS.nameLength);
export const labelSchema = createTextSchema(LIMITS.labelLength);
const noteSchema = createTextSchema(LIMITS.noteLength);
const coordinateSchema = createNumberSchema('length', LIMITS.shapeCoordinateIn);

const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
const waypointsSchema = createListSchema(pointSchema, LIMITS.waypointCount).optional();

export const geometrySchema = z
  .object({
    shape: z.enum(['rect', 'circle', 'polygon']),
    points: createListSchema(pointSchema, { min: TWO_POINTS.min, max: LIMITS.vertexCount.max }),
    rotationDeg: angleSchema,
  })
  .superRefine(({ shape, points }, context) => {
    const limit = shape === 'polygon' ? LIMITS.vertexCount : TWO_POINTS;
    if (isWithinLimit(points.length, limit)) return;
    context.addIssue({
      code: 'custom',
      path: ['points'],
      ...withConstraint({ kind: 'itemCount', ...limit }),
    });
  });

export const boardSchema = z.object({
  id: idSchema,
  name: nameSchema,
  missionName: labelSchema.nullable(),
  widthIn: createNumberSchema('length', LIMITS.boardSideIn),
  heightIn: createNumberSchema('length', LIMITS.boardSideIn),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  currentTurn: turnSchema,
  currentStep: createNumberSchema('integer', LIMITS.step),
  kind: z.enum(['board', 'matchLog']),
  currentNote: noteSchema.optional(),
});

export const terrainPieceSchema = geometrySchema.safeExtend({
  id: idSchema,
  heightClass: z.enum(['low', 'medium', 'tall']),
  blocksLos: z.boolean(),
  label: labelSchema,
  destroyed: z.boolean().optional(),
});

export const markerSchema = z.object({
  id: idSchema,
  type: z.enum(['objective', 'deployA', 'deployB']),
  geometry: geometrySchema,
  label: labelSchema,
});

export const rangeBandSchema = z
  .object({ label: labelSchema, minIn: rangeSchema, maxIn: rangeSchema })
  .refine((band) => band.minIn <= band.maxIn, {
    path: ['maxIn'],
    ...withConstraint({ kind: 'rule', rule: 'rangeOrder' }),
  });

export const effectAreaSchema = z
  .object({
    label: labelSchema,
    shape: z.enum(['circle', 'cone']),
    sizeIn: createNumberSchema('length', LIMITS.effectSizeIn),
    angleDeg: createNumberSchema('number', LIMITS.coneAngleDeg).nullable(),
  })
  .refine((area) => area.shape === 'circle' || area.angleDeg !== null, {
    path: ['angleDeg'],
    ...withConstraint({ kind: 'rule', rule: 'coneAngle' }),
  });

/** The values that a placed unit copies from its template. */
export const unitProfileSchema = z.object({
  name: nameSchema,
  type: z.enum(['mech', 'drone']),
  baseRadiusIn: createNumberSchema('length', LIMITS.baseRadiusIn),
  moveIn: createNumberSchema('length', LIMITS.moveIn),
  ranges: createListSchema(rangeBandSchema, LIMITS.rangeBandCount),
  effectAreas: createListSchema(effectAreaSchema, LIMITS.effectAreaCount),
});

export const unitTemplateSchema = z.object({ id: idSchema, ...unitProfileSchema.shape });

/** The values that both a unit and its recorded state hold. Board bounds are checked per document. */
const unitPoseShape = {
  x: z.number(),
  y: z.number(),
  facingDeg: angleSchema,
  destroyed: z.boolean(),
  waypoints: waypointsSchema,
};

export const unitSchema = z.object({
  id: idSchema,
  templateId: idSchema.nullable(),
  ...unitProfileSchema.shape,
  side: z.enum(['A', 'B']),
  pilotId: idSchema.nullable(),
  ...unitPoseShape,
});

export const dialStepSchema = z.object({
  label: labelSchema,
  value: createNumberSchema('integer', LIMITS.dialValue),
});

export const pilotSchema = z.object({
  id: idSchema,
  unitId: idSchema,
  name: nameSchema,
  dialSteps: createListSchema(dialStepSchema, LIMITS.dialStepCount),
  currentDialIndex: dialIndexSchema,
  notes: noteSchema,
});

const unitStateSchema = z.object({
  unitId: idSchema,
  ...unitPoseShape,
  dialIndex: dialIndexSchema.nullable(),
});

export const snapshotSchema = z.object({
  id: idSchema,
  turn: turnSchema,
  step: createNumberSchema('integer', { min: 0, max: LIMITS.step.max }),
  takenAt: timestampSchema,
  note: noteSchema,
  destroyedTerrainIds: createListSchema(idSchema, LIMITS.terrainCount).optional(),
  units: createListSchema(unitStateSchema, LIMITS.unitCount),
});

export const matchMetaSchema = z.object({
  opponentLabel: labelSchema,
  playedOn: z.iso.date(),
  result: z.enum(['win', 'loss', 'draw', 'unfinished']),
  notes: noteSchema,
});

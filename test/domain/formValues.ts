import * as fc from 'fast-check';

import { LIMITS, type Limit } from '@/domain/board/limits';
import { TYPED_ANGLE_LIMIT } from '@/domain/board/measurements';
import { toPilotDraft, type PilotDraft } from '@/domain/board/pilotEdits';
import { HEIGHT_CLASSES, SIDES, type Pilot } from '@/domain/board/types';
import { createCircle, createPolygon, createRect } from '@/domain/geometry/transform';
import { SNAP_STEPS_IN } from '@/domain/preferences';
import { createIdSequence } from '@test/builders';

// Arbitraries of the most awkward values that the app's forms and gestures accept.

function createDecimal({ min, max }: Limit) {
  const inner = fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
  return fc.oneof(inner, fc.constantFrom(min, max));
}

/** Few distinct texts, so that generated names collide. */
function createText({ min, max }: Limit) {
  const texts = [
    '',
    ' 2',
    'Wall',
    'Wall 999999',
    '🤖'.repeat(max),
    '機'.padStart(max),
    ' 9'.padStart(max, 'x'),
  ];
  return fc.constantFrom(...texts.filter((text) => text.length >= min));
}

export const name = createText(LIMITS.nameLength);
export const label = createText(LIMITS.labelLength);
export const note = createText(LIMITS.noteLength);
export const side = fc.constantFrom(...SIDES);
export const symmetry = fc.constantFrom('rotate', 'mirrorLeftRight', 'mirrorTopBottom');
export const angleDeg = fc.oneof(createDecimal(TYPED_ANGLE_LIMIT), fc.constantFrom(359.9999, -1e-14));

/** A drag ends at an unrounded point, on the board or far outside it. */
const coordinate = fc
  .oneof(fc.integer({ min: 0, max: 250 }), fc.integer({ min: -700, max: 1400 }))
  .map((sevenths) => sevenths / 7);
export const point = fc.tuple(coordinate, coordinate).map(([x, y]) => ({ x, y }));

const sizeIn = createDecimal({ min: 0.1, max: 20 });
const role = fc.constantFrom('terrain', 'objective', 'deployA', 'deployB');
const geometry = fc.oneof(
  fc.tuple(coordinate, coordinate, sizeIn, sizeIn, angleDeg).map((fields) => createRect(...fields)),
  fc.tuple(coordinate, coordinate, sizeIn).map((fields) => createCircle(...fields)),
  fc.array(point, { minLength: 3, maxLength: 5 }).map(createPolygon),
);

export const newShape = fc.record({ role, geometry, label });
export const defaultShape = fc.record({
  role,
  kind: fc.constantFrom('rect', 'circle'),
  target: point,
  label,
});
export const handleDrag = fc.record({
  index: fc.nat(),
  target: point,
  snapStepIn: fc.constantFrom(...SNAP_STEPS_IN),
});
export const measurement = fc.record({ index: fc.nat(), fraction: createDecimal({ min: 0, max: 1 }) });
export const terrainValues = fc.record({
  heightClass: fc.constantFrom(...HEIGHT_CLASSES),
  blocksLos: fc.boolean(),
});

const boardSideIn = createDecimal(LIMITS.boardSideIn);
export const boardSettings = fc.record({
  name,
  missionName: label,
  widthIn: boardSideIn,
  heightIn: boardSideIn,
});

const rangeBand = fc
  .tuple(label, createDecimal(LIMITS.rangeIn), createDecimal(LIMITS.rangeIn))
  .map(([text, ...boundsIn]) => ({
    label: text,
    minIn: Math.min(...boundsIn),
    maxIn: Math.max(...boundsIn),
  }));

const effectArea = fc
  .tuple(
    label,
    fc.constantFrom('circle', 'cone'),
    createDecimal(LIMITS.effectSizeIn),
    createDecimal(LIMITS.coneAngleDeg),
  )
  .map(([text, shape, reachIn, coneAngleDeg]) => ({
    label: text,
    shape,
    sizeIn: reachIn,
    angleDeg: shape === 'cone' ? coneAngleDeg : null,
  }));

export const template = fc.record({
  id: fc.constant('template'),
  name,
  type: fc.constantFrom('mech', 'drone'),
  baseRadiusIn: createDecimal(LIMITS.baseRadiusIn),
  moveIn: createDecimal(LIMITS.moveIn),
  ranges: fc.array(rangeBand, { maxLength: LIMITS.rangeBandCount.max }),
  effectAreas: fc.array(effectArea, { maxLength: LIMITS.effectAreaCount.max }),
});

const createDialLabel = createIdSequence('Step');

/** Functions that fill in the Pilot form: they remove some dial steps and append uniquely labelled ones. */
export const pilotForm = fc
  .record({
    name,
    notes: note,
    keptIndexes: fc.subarray([0, 1, 2, 3]),
    newValues: fc.array(fc.integer(LIMITS.dialValue), { minLength: 1, maxLength: 3 }),
  })
  .map(({ keptIndexes, newValues, ...fields }) => (pilot: Pilot | undefined): PilotDraft => {
    const previousSteps = pilot ? toPilotDraft(pilot).dialSteps : [];
    const keptSteps = previousSteps.filter((_, index) => keptIndexes.includes(index));
    const newSteps = newValues.map((value) => ({ label: createDialLabel(), value, sourceIndex: null }));
    return { ...fields, dialSteps: [...keptSteps, ...newSteps].slice(0, LIMITS.dialStepCount.max) };
  });

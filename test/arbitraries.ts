import * as fc from 'fast-check';

import { LIMITS, type Limit } from '@/domain/board/limits';
import type { BoardDocument, BoardSize, Pilot, Snapshot, TerrainPiece, Unit } from '@/domain/board/types';
import type { Geometry } from '@/domain/geometry/outline';
import type { TurnStep } from '@/domain/timeline/turnStep';

const STEP_COUNT = LIMITS.turn.max * LIMITS.step.max;

/** `fc.record` without its null-prototype objects. */
function createRecord<Value>(model: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }): fc.Arbitrary<Value> {
  return fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<Value>;
}

function createOptional<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

function createIdentifiedList<Item>(
  idPrefix: string,
  item: fc.Arbitrary<Item>,
): fc.Arbitrary<(Item & { id: string })[]> {
  return fc
    .array(item, { maxLength: 4 })
    .map((items) => items.map((fields, index) => ({ ...fields, id: `${idPrefix}-${index}` })));
}

function createDecimal({ min, max }: Limit): fc.Arbitrary<number> {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

/** Mixes JSON syntax, control characters, every UTF-8 length and an unpaired surrogate. */
function createText({ min }: Limit): fc.Arbitrary<string> {
  const unit = fc.constantFrom(...'aZ7 "\\{}[],:\n\0é機\u2028🤖', '\ud83e');
  return fc.string({ unit, minLength: min, maxLength: 12 }).filter((text) => text.trim().length >= min);
}

const name = createText(LIMITS.nameLength);
const label = createText(LIMITS.labelLength);
const note = createText(LIMITS.noteLength);
const angleDeg = createDecimal({ min: 0, max: 359 });
const timestamp = fc.integer({ min: 0, max: 2 ** 42 }).map((timeMs) => new Date(timeMs).toISOString());
const shapeCoordinate = createDecimal(LIMITS.shapeCoordinateIn);
const shapePoint = createRecord({ x: shapeCoordinate, y: shapeCoordinate });

const geometry: fc.Arbitrary<Geometry> = fc.oneof(
  createRecord({
    shape: fc.constantFrom('rect', 'circle'),
    points: fc.array(shapePoint, { minLength: 2, maxLength: 2 }),
    rotationDeg: angleDeg,
  }),
  createRecord({
    shape: fc.constant('polygon'),
    points: fc.array(shapePoint, { minLength: 3, maxLength: 6 }),
    rotationDeg: angleDeg,
  }),
);

const terrainFields = createRecord({
  geometry,
  heightClass: fc.constantFrom('low', 'medium', 'tall'),
  blocksLos: fc.boolean(),
  label,
  destroyed: createOptional(fc.boolean()),
}).map(({ geometry: shapeFields, ...fields }) => ({ ...shapeFields, ...fields }));

const markerFields = createRecord({
  type: fc.constantFrom('objective', 'deployA', 'deployB'),
  geometry,
  label,
});

const rangeBand = fc
  .tuple(label, createDecimal(LIMITS.rangeIn), createDecimal(LIMITS.rangeIn))
  .map(([text, ...boundsIn]) => ({
    label: text,
    minIn: Math.min(...boundsIn),
    maxIn: Math.max(...boundsIn),
  }));

const effectArea = createRecord({
  label,
  sizeIn: createDecimal(LIMITS.effectSizeIn),
  angleDeg: fc.option(createDecimal(LIMITS.coneAngleDeg)),
}).map((area) => ({ ...area, shape: area.angleDeg === null ? ('circle' as const) : ('cone' as const) }));

const pilotFields = createRecord({
  name,
  dialSteps: fc.array(createRecord({ label, value: fc.integer(LIMITS.dialValue) }), {
    minLength: 1,
    maxLength: 4,
  }),
  currentDialIndex: fc.nat(),
  notes: note,
}).map((pilot) => ({ ...pilot, currentDialIndex: pilot.currentDialIndex % pilot.dialSteps.length }));

const matchMeta = createRecord({
  opponentLabel: label,
  playedOn: timestamp.map((text) => text.split('T')[0]),
  result: fc.constantFrom('win', 'loss', 'draw', 'unfinished'),
  notes: note,
});

function createPoseModel({ widthIn, heightIn }: BoardSize) {
  const point = { x: createDecimal({ min: 0, max: widthIn }), y: createDecimal({ min: 0, max: heightIn }) };
  const waypoints = createOptional(fc.array(createRecord(point), { maxLength: 2 }));
  return { ...point, facingDeg: angleDeg, destroyed: fc.boolean(), waypoints };
}

function createUnitsAndPilots(size: BoardSize): fc.Arbitrary<{ units: Unit[]; pilots: Pilot[] }> {
  const unitFields = createRecord({
    templateId: fc.option(fc.uuid()),
    name,
    type: fc.constantFrom('mech', 'drone'),
    baseRadiusIn: createDecimal(LIMITS.baseRadiusIn),
    moveIn: createDecimal(LIMITS.moveIn),
    ranges: fc.array(rangeBand, { maxLength: 2 }),
    effectAreas: fc.array(effectArea, { maxLength: 2 }),
    side: fc.constantFrom('A', 'B'),
    pilot: fc.option(pilotFields),
    ...createPoseModel(size),
  }).map((fields) => ({ ...fields, pilot: fields.type === 'mech' ? fields.pilot : null }));

  return createIdentifiedList('unit', unitFields).map((entries) => ({
    units: entries.map(({ pilot, ...unit }) => ({ ...unit, pilotId: pilot && `pilot-${unit.id}` })),
    pilots: entries.flatMap(({ id, pilot }) => (pilot ? [{ ...pilot, id: `pilot-${id}`, unitId: id }] : [])),
  }));
}

/** Step number 0 is the deployment, and `STEP_COUNT` is the last step of the last turn. */
function getTurnStep(stepNumber: number): TurnStep {
  const turn = Math.max(1, Math.ceil(stepNumber / LIMITS.step.max));
  return { turn, step: stepNumber - (turn - 1) * LIMITS.step.max };
}

interface SnapshotContext {
  size: BoardSize;
  terrain: TerrainPiece[];
  units: Unit[];
  pilots: Pilot[];
}

/** Each step has its own `facingDeg`, so every listed unit has changed since the previous snapshot. */
function createSnapshot(
  stepNumber: number,
  { size, terrain, units, pilots }: SnapshotContext,
): fc.Arbitrary<Snapshot> {
  const states = units.map((unit) => {
    const dialSteps = pilots.find((pilot) => pilot.id === unit.pilotId)?.dialSteps ?? [];
    return createRecord({
      ...createPoseModel(size),
      unitId: fc.constant(unit.id),
      facingDeg: fc.constant(stepNumber / 10),
      dialIndex: fc.constantFrom(null, ...dialSteps.keys()),
    });
  });
  return createRecord({
    takenAt: timestamp,
    note,
    destroyedTerrainIds: createOptional(fc.subarray(terrain.map((piece) => piece.id))),
    units: fc.tuple(...states).chain((allStates) => fc.subarray(allStates)),
  }).map((fields) => ({ id: `snapshot-${stepNumber}`, ...getTurnStep(stepNumber), ...fields }));
}

/** Ascending, mostly in the first turns so that turns hold several steps, and at times ending the game. */
const stepNumbers = fc
  .uniqueArray(
    fc.oneof({ arbitrary: fc.nat(80), weight: 9 }, fc.integer({ min: STEP_COUNT - 2, max: STEP_COUNT })),
    { maxLength: 8 },
  )
  .map((numbers) => [...numbers].sort((first, second) => first - second));

const boardFields = createRecord({
  name,
  missionName: fc.option(label),
  widthIn: fc.integer(LIMITS.boardSideIn),
  heightIn: fc.integer(LIMITS.boardSideIn),
  createdAt: timestamp,
  updatedAt: timestamp,
  currentNote: createOptional(note),
});

/** Valid documents. Optional fields take every in-memory form: undefined, false, empty and set. */
export const documentArbitrary: fc.Arbitrary<BoardDocument> = boardFields
  .chain((board) =>
    fc.tuple(
      fc.constant(board),
      createIdentifiedList('terrain', terrainFields),
      createUnitsAndPilots(board),
      stepNumbers,
    ),
  )
  .chain(([board, terrain, { units, pilots }, numbers]) => {
    const { turn, step } = getTurnStep(Math.min((numbers.at(-1) ?? 0) + 1, STEP_COUNT));
    const context = { size: board, terrain, units, pilots };
    return createRecord({
      markers: createIdentifiedList('marker', markerFields),
      snapshots: fc.tuple(...numbers.map((stepNumber) => createSnapshot(stepNumber, context))),
      meta: fc.option(matchMeta, { freq: 2 }),
    }).map((fields): BoardDocument => {
      const kind = fields.meta ? 'matchLog' : 'board';
      return {
        board: { ...board, id: 'board', currentTurn: turn, currentStep: step, kind },
        terrain,
        units,
        pilots,
        ...fields,
      };
    });
  });

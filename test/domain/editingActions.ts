import * as fc from 'fast-check';

import { addShape, addShapes, duplicateShape } from '@/domain/board/addShapes';
import { addUnitFromTemplate, copySide, duplicateUnit } from '@/domain/board/addUnits';
import { renameBoard, updateBoardSettings } from '@/domain/board/boardEdits';
import { createDefaultGeometry } from '@/domain/board/defaultShapes';
import { applyEdit, redoEdit, undoEdit, type EditHistory } from '@/domain/board/editHistory';
import { findPilot } from '@/domain/board/lookup';
import { getMeasurementLimit, getMeasurementNames, setShapeMeasurement } from '@/domain/board/measurements';
import { removePilot, savePilot, setDialIndex } from '@/domain/board/pilotEdits';
import * as shapeEdits from '@/domain/board/shapeEdits';
import { getShapes, getZoneSide, ZONE_ROLES } from '@/domain/board/shapes';
import { getSymmetricCopies } from '@/domain/board/symmetry';
import type { BoardDocument, DocumentEdit, EditContext } from '@/domain/board/types';
import * as unitEdits from '@/domain/board/unitEdits';
import { getShapeHandles, moveHandle, removeVertex } from '@/domain/geometry/handles';
import { translateGeometry } from '@/domain/geometry/transform';
import { toDataModeEdit, toPlayModeEdit } from '@/domain/timeline/editModes';
import { pinWaypoint, resetMove } from '@/domain/timeline/moves';
import { setCurrentNote, setSnapshotNote } from '@/domain/timeline/notes';
import { endStep, endTurn } from '@/domain/timeline/recordStep';
import { EDIT_CONTEXT } from '@test/builders';

import * as values from './formValues';

export interface EditingAction {
  name: string;
  apply: (history: EditHistory, context: EditContext) => EditHistory;
}

type EditTable = Record<string, fc.Arbitrary<DocumentEdit>>;

const noValue = fc.constant(null);

function createEdit<Value>(
  arbitrary: fc.Arbitrary<Value>,
  edit: (document: BoardDocument, value: Value) => BoardDocument,
) {
  return arbitrary.map(
    (value): DocumentEdit =>
      (document) =>
        edit(document, value),
  );
}

/** Returns a `createEdit` whose edit applies to one item of `listItems`, and does nothing without items. */
function createItemEditFactory<Item>(listItems: (document: BoardDocument) => Item[]) {
  return <Value>(
    arbitrary: fc.Arbitrary<Value>,
    edit: (document: BoardDocument, item: Item, value: Value) => BoardDocument,
  ) =>
    createEdit(fc.tuple(fc.nat(), arbitrary), (document, [index, value]) => {
      const items = listItems(document);
      return items.length > 0 ? edit(document, items[index % items.length], value) : document;
    });
}

const editUnit = createItemEditFactory((document) => document.units);
const editPilot = createItemEditFactory((document) => document.pilots);
const editPiece = createItemEditFactory((document) => document.terrain);
const editSnapshot = createItemEditFactory((document) => document.snapshots);
const editShape = createItemEditFactory(getShapes);
const editZone = createItemEditFactory(({ markers }) => markers.filter(({ type }) => getZoneSide(type)));
const editPolygon = createItemEditFactory((document) =>
  getShapes(document).filter(({ geometry }) => geometry.shape === 'polygon'),
);

const POSE_EDITS: EditTable = {
  moveUnit: editUnit(values.point, (document, { id }, point) => unitEdits.moveUnit(document, id, point)),
  setFacing: editUnit(values.angleDeg, (document, { id }, facingDeg) =>
    unitEdits.setUnitFacing(document, id, facingDeg),
  ),
  toggleDestroyed: editUnit(noValue, (document, unit) =>
    unitEdits.setUnitDestroyed(document, unit.id, !unit.destroyed),
  ),
};

const SHAPE_EDITS: EditTable = {
  addShape: createEdit(values.newShape, (document, shape) => addShape(document, shape, EDIT_CONTEXT)),
  addDefaultShape: createEdit(values.defaultShape, (document, { role, kind, target, label }) => {
    const geometry = createDefaultGeometry(document, role, kind, target);
    return addShape(document, { role, geometry, label }, EDIT_CONTEXT);
  }),
  dragShape: editShape(values.point, (document, { id, geometry }, offset) =>
    shapeEdits.setShapeGeometry(document, id, translateGeometry(geometry, offset)),
  ),
  dragHandle: editShape(values.handleDrag, (document, { id, geometry }, { index, target, snapStepIn }) => {
    const handles = getShapeHandles(geometry, 1);
    const reshaped = moveHandle(geometry, handles[index % handles.length], target, snapStepIn);
    return shapeEdits.setShapeGeometry(document, id, reshaped);
  }),
  removeVertex: editPolygon(fc.nat(), (document, { id, geometry }, index) =>
    shapeEdits.setShapeGeometry(document, id, removeVertex(geometry, index % geometry.points.length)),
  ),
  setMeasurement: editShape(values.measurement, (document, { id, geometry }, { index, fraction }) => {
    const names = getMeasurementNames(geometry);
    const name = names[index % names.length];
    const { min, max } = getMeasurementLimit(geometry, name, document.board);
    return setShapeMeasurement(document, id, name, min + (max - min) * fraction);
  }),
  setLabel: editShape(values.label, (document, { id }, label) =>
    shapeEdits.setShapeLabel(document, id, label),
  ),
  setTerrainValues: editPiece(values.terrainValues, (document, { id }, changes) =>
    shapeEdits.updateTerrainPiece(document, id, changes),
  ),
  setZoneSide: editZone(values.side, (document, { id }, side) =>
    shapeEdits.updateMarker(document, id, { type: ZONE_ROLES[side] }),
  ),
  duplicateShape: editShape(noValue, (document, { id }) => duplicateShape(document, id, EDIT_CONTEXT)),
  copyShapeSymmetrically: editShape(values.symmetry, (document, shape, symmetry) =>
    addShapes(document, getSymmetricCopies(document, [shape], symmetry), EDIT_CONTEXT),
  ),
  copyLayoutSymmetrically: createEdit(values.symmetry, (document, symmetry) =>
    addShapes(document, getSymmetricCopies(document, getShapes(document), symmetry), EDIT_CONTEXT),
  ),
  deleteShape: editShape(noValue, (document, { id }) => shapeEdits.deleteShape(document, id)),
};

const UNIT_EDITS: EditTable = {
  addUnit: createEdit(fc.tuple(values.template, values.side), (document, [template, side]) =>
    addUnitFromTemplate(document, template, { side }, EDIT_CONTEXT),
  ),
  duplicateUnit: editUnit(noValue, (document, { id }) => duplicateUnit(document, id, EDIT_CONTEXT)),
  copySide: createEdit(fc.tuple(values.side, values.side), (document, [from, to]) =>
    copySide(document, document, { from, to }, EDIT_CONTEXT),
  ),
  setProfile: editUnit(fc.tuple(values.template, values.side), (document, { id }, [profile, side]) =>
    unitEdits.setUnitProfile(document, id, profile, side),
  ),
  deleteUnit: editUnit(noValue, (document, { id }) => unitEdits.deleteUnit(document, id)),
  savePilot: editUnit(values.pilotForm, (document, unit, fillForm) =>
    savePilot(document, unit.id, fillForm(findPilot(document, unit)), EDIT_CONTEXT),
  ),
  removePilot: editPilot(noValue, (document, { unitId }) => removePilot(document, unitId)),
};

const PLAY_EDITS: EditTable = {
  launchUnit: createEdit(
    fc.tuple(values.template, values.side, values.point),
    (document, [template, side, nearPoint]) =>
      addUnitFromTemplate(document, template, { side, nearPoint }, EDIT_CONTEXT),
  ),
  pinWaypoint: editUnit(values.point, (document, { id }, point) =>
    pinWaypoint(unitEdits.moveUnit(document, id, point), id),
  ),
  resetMove: editUnit(noValue, (document, { id }) => resetMove(document, id)),
  turnDial: editPilot(fc.nat(), (document, { id, dialSteps }, index) =>
    setDialIndex(document, id, index % dialSteps.length),
  ),
  toggleTerrainDestroyed: editPiece(noValue, (document, { id, destroyed }) =>
    shapeEdits.setTerrainDestroyed(document, id, !destroyed),
  ),
  setCurrentNote: createEdit(values.note, setCurrentNote),
};

const RECORDING_EDITS: EditTable = { endStep: fc.constant(endStep), endTurn: fc.constant(endTurn) };

const MODELESS_EDITS: EditTable = {
  renameBoard: createEdit(values.name, renameBoard),
  updateBoardSettings: createEdit(values.boardSettings, updateBoardSettings),
  setSnapshotNote: editSnapshot(values.note, (document, { id }, note) => setSnapshotNote(document, id, note)),
};

function createActions(table: EditTable, wrapEdit = (edit: DocumentEdit) => edit) {
  const actions = Object.entries(table).map(([name, edits]) =>
    edits.map((edit): EditingAction => ({
      name,
      apply: (history, context) => applyEdit(history, wrapEdit(edit), context),
    })),
  );
  return fc.oneof(...actions);
}

const historyAction = fc.constantFrom<EditingAction>(
  { name: 'undo', apply: undoEdit },
  { name: 'redo', apply: redoEdit },
);

/** Every action that changes a document, as the app applies it. A new action joins one of the tables. */
export const editingAction = fc.oneof(
  { weight: 5, arbitrary: createActions({ ...POSE_EDITS, ...SHAPE_EDITS, ...UNIT_EDITS }, toDataModeEdit) },
  { weight: 4, arbitrary: createActions({ ...POSE_EDITS, ...PLAY_EDITS }, toPlayModeEdit) },
  { weight: 2, arbitrary: createActions(RECORDING_EDITS, toPlayModeEdit) },
  { weight: 1, arbitrary: createActions(MODELESS_EDITS) },
  { weight: 2, arbitrary: historyAction },
);

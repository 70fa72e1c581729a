import { addUnitFromTemplate } from '@/domain/board/addUnits';
import type { BoardDocument, DocumentEdit } from '@/domain/board/types';
import { moveUnit } from '@/domain/board/unitEdits';
import { toDataModeEdit, toPlayModeEdit } from '@/domain/timeline/editModes';
import {
  buildDocument,
  buildEnemy,
  buildPilot,
  buildTerrainPiece,
  buildUnit,
  EDIT_CONTEXT,
} from '@test/builders';

/** Returns a board with the piloted `lancer` at (6, 18), `bulwark` at (30, 18) and `wall` between them. */
export function buildSkirmish(overrides: Parameters<typeof buildDocument>[0] = {}) {
  return buildDocument({
    terrain: [buildTerrainPiece()],
    units: [buildUnit({ pilotId: 'kestrel' }), buildEnemy()],
    pilots: [buildPilot()],
    ...overrides,
  });
}

export function applyPlayEdits(document: BoardDocument, ...edits: DocumentEdit[]) {
  return edits.reduce((result, edit) => toPlayModeEdit(edit)(result, EDIT_CONTEXT), document);
}

export function applyDataEdit(document: BoardDocument, edit: DocumentEdit) {
  return toDataModeEdit(edit)(document, EDIT_CONTEXT);
}

export function moveLancer(x: number, y: number): DocumentEdit {
  return (document) => moveUnit(document, 'lancer', { x, y });
}

export const launchWasp: DocumentEdit = (document, context) =>
  addUnitFromTemplate(document, buildUnit({ name: 'Wasp', type: 'drone' }), { side: 'A' }, context);

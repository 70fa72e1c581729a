import { MISSIONS, type MissionId, type MissionTerm } from './missions';
import { addShapes, type NewShape } from '../board/addShapes';
import { createDocument } from '../board/boardEdits';
import { OBJECTIVE_RADIUS_IN } from '../board/defaultShapes';
import { getShapes } from '../board/shapes';
import { getSymmetricCopies } from '../board/symmetry';
import type { BoardDocument, EditContext } from '../board/types';
import { createCircle } from '../geometry/transform';

/** Returns a board with the terrain, objectives and zones of the mission, named by `translateTerm`. */
export function createMissionBoard(
  missionId: MissionId,
  translateTerm: (term: MissionId | MissionTerm) => string,
  context: EditContext,
): BoardDocument {
  const { size, zone, objectives, terrain } = MISSIONS[missionId];
  const name = translateTerm(missionId);
  const shapes: NewShape[] = [
    { role: 'deployA', geometry: zone, label: '' },
    ...objectives.map(({ x, y }): NewShape => ({
      role: 'objective',
      geometry: createCircle(x, y, OBJECTIVE_RADIUS_IN),
      label: `${translateTerm('objective')} 1`,
    })),
    ...terrain.map(([term, heightClass, geometry]): NewShape => ({
      role: 'terrain',
      geometry,
      label: translateTerm(term),
      heightClass,
    })),
  ];

  const half = addShapes(createDocument({ name, missionName: name, ...size }, context), shapes, context);
  return addShapes(half, getSymmetricCopies(half, getShapes(half), 'rotate'), context);
}

import { getSideUnits } from '@/domain/board/addUnits';
import { getBoardBounds } from '@/domain/board/boardArea';
import { getShapes, getZoneSide } from '@/domain/board/shapes';
import { validateDocument } from '@/domain/board/validateDocument';
import { createMissionBoard } from '@/domain/content/missionBoard';
import { MISSION_IDS, MISSIONS } from '@/domain/content/missions';
import { createNewBoard } from '@/domain/content/newBoard';
import { createStarterSquad } from '@/domain/content/starterRoster';
import { containsPoint, getBoundsCorners } from '@/domain/geometry/bounds';
import {
  getOutline,
  getOutlineBounds,
  measureDepthInOutline,
  measureDistanceToOutline,
  type Geometry,
  type Outline,
} from '@/domain/geometry/outline';
import { roundPoint, toPoint, type Point } from '@/domain/geometry/point';
import { doSegmentsIntersect, getRingEdges } from '@/domain/geometry/segment';
import { buildCircle, EDIT_CONTEXT } from '@test/builders';

const OPPOSITE_TYPES = { objective: 'objective', deployA: 'deployB', deployB: 'deployA' };

function doOutlinesTouch(first: Outline, second: Outline): boolean {
  if (first.kind === 'circle') return measureDistanceToOutline(first.center, second) <= first.radiusIn;
  if (second.kind === 'circle') return doOutlinesTouch(second, first);
  const secondEdges = getRingEdges(second.vertices);
  return (
    measureDistanceToOutline(first.vertices[0], second) === 0 ||
    measureDistanceToOutline(second.vertices[0], first) === 0 ||
    getRingEdges(first.vertices).some((edge) => secondEdges.some((other) => doSegmentsIntersect(edge, other)))
  );
}

/** Returns the outline of `geometry` under `mapPoint` as text that is independent of the vertex order. */
function serializeOutline(geometry: Geometry, mapPoint = toPoint) {
  const outline = getOutline(geometry);
  const serializePoint = (point: Point) => JSON.stringify(roundPoint(mapPoint(point)));
  return outline.kind === 'circle'
    ? `${serializePoint(outline.center)} ${outline.radiusIn}`
    : outline.vertices.map(serializePoint).sort().join();
}

describe.each(MISSION_IDS)('the %s mission', (missionId) => {
  const { size } = MISSIONS[missionId];
  const layout = createMissionBoard(missionId, String, EDIT_CONTEXT);
  const document = createNewBoard(
    { name: 'Test', missionName: '', ...size },
    layout,
    createStarterSquad(String),
    EDIT_CONTEXT,
  );
  const { terrain, markers, units } = document;
  const rotateHalfTurn = ({ x, y }: Point) => ({ x: size.widthIn - x, y: size.heightIn - y });

  it('is a valid document', () => {
    expect(validateDocument(document)).toMatchObject({ ok: true });
  });

  it('has every piece of its definition', () => {
    const definedOutlines = MISSIONS[missionId].terrain.map(([, , geometry]) => serializeOutline(geometry));

    expect(terrain.map((piece) => serializeOutline(piece))).toEqual(expect.arrayContaining(definedOutlines));
  });

  it('has point-symmetric terrain', () => {
    const pieces = terrain.map((piece) => piece.heightClass + serializeOutline(piece));

    const rotatedPieces = terrain.map((piece) => piece.heightClass + serializeOutline(piece, rotateHalfTurn));

    expect(rotatedPieces.sort()).toEqual(pieces.sort());
  });

  it('has point-symmetric objectives and zones', () => {
    const shapes = markers.map(({ type, geometry }) => type + serializeOutline(geometry));

    const rotatedShapes = markers.map(
      ({ type, geometry }) => OPPOSITE_TYPES[type] + serializeOutline(geometry, rotateHalfTurn),
    );

    expect(rotatedShapes.sort()).toEqual(shapes.sort());
  });

  it('deploys the squads point-symmetrically', () => {
    expect(getSideUnits(document, 'B').map(rotateHalfTurn)).toEqual(getSideUnits(document, 'A').map(toPoint));
  });

  it('keeps every shape on the board', () => {
    const corners = getShapes(document).flatMap(({ geometry }) =>
      getBoundsCorners(getOutlineBounds(getOutline(geometry))),
    );

    expect(corners.filter((corner) => !containsPoint(getBoardBounds(size), corner))).toEqual([]);
  });

  it('has no piece, objective or base that touches another', () => {
    const objects = [
      ...getShapes(document).filter(({ role }) => !getZoneSide(role)),
      ...units.map(({ name, x, y, baseRadiusIn }) => ({
        label: name,
        geometry: buildCircle(x, y, baseRadiusIn),
      })),
    ];

    const touchingPairs = objects.flatMap((first, index) =>
      objects
        .slice(index + 1)
        .filter((second) => doOutlinesTouch(getOutline(first.geometry), getOutline(second.geometry)))
        .map((second) => [first.label, second.label]),
    );

    expect(touchingPairs).toEqual([]);
  });

  it('fits both squads of four wholly in their zones', () => {
    const unitsInZone = units.filter((unit) =>
      markers.some(
        ({ type, geometry }) =>
          getZoneSide(type) === unit.side &&
          measureDepthInOutline(unit, getOutline(geometry)) >= unit.baseRadiusIn,
      ),
    );

    expect(unitsInZone).toHaveLength(8);
  });
});

import { getMeasurement, getMeasurementNames, setShapeMeasurement } from '@/domain/board/measurements';
import type { Geometry } from '@/domain/geometry/outline';
import { buildCircle, buildDocument, buildPolygon, buildRect, buildTerrainPiece } from '@test/builders';

function getMeasurements(geometry: Geometry) {
  return Object.fromEntries(
    getMeasurementNames(geometry).map((name) => [name, getMeasurement(geometry, name)]),
  );
}

describe.each([
  ['a rect', buildRect(13, 14, 23, 15), { left: 13, top: 14, width: 10, depth: 1, angle: 0 }],
  [
    'a rotated rect',
    { ...buildRect(13, 14.5, 23, 15.5), rotationDeg: 90 },
    { left: 17.5, top: 10, width: 10, depth: 1, angle: 90 },
  ],
  ['a polygon', buildPolygon([2, 3], [8, 3], [2, 7]), { left: 2, top: 3, width: 6, depth: 4, angle: 0 }],
  ['a circle', buildCircle(9, 12, 2), { centerX: 9, centerY: 12, diameter: 4 }],
])('the measurements of %s', (_, geometry, expected) => {
  const document = buildDocument({ terrain: [buildTerrainPiece(geometry)] });
  const lengthNames = getMeasurementNames(geometry).filter((name) => name !== 'angle');

  it('describe its outline', () => {
    expect(getMeasurements(geometry)).toEqual(expected);
  });

  it.each(lengthNames)('change only in %s when it is typed', (name) => {
    const { terrain } = setShapeMeasurement(document, 'wall', name, 7.25);

    expect(getMeasurements(terrain[0])).toEqual({ ...expected, [name]: 7.25 });
  });

  it.each(lengthNames.filter((name) => name !== 'diameter'))(
    'keep the third decimal of a typed %s',
    (name) => {
      const typedValues = [0.125, 1.375, 2.625, 3.937, 7.875, 11.811];

      const storedValues = typedValues.map((value) =>
        getMeasurement(setShapeMeasurement(document, 'wall', name, value).terrain[0], name),
      );

      expect(storedValues).toEqual(typedValues);
    },
  );
});

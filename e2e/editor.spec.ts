import { expect } from '@playwright/test';

import type { TerrainPiece } from '@/domain/board/types';
import { getOutline, getOutlineBounds } from '@/domain/geometry/outline';
import { roundStored } from '@/domain/geometry/point';
import { buildDocument, buildPolygon, buildRect, buildTerrainPiece } from '@test/builders';

import { test } from './support/fixtures';
import { exportDocument } from './support/sharing';

/** Half of a 36×36 map, as the tool and the fields that enter each piece. */
const HALF_MAP: [tool: string, fields: Record<string, string>][] = [
  ['Rect', { Width: '7', Depth: '4', Left: '2', Top: '3' }],
  ['Rect', { Width: '5.125', Depth: '2.375', Left: '11.001', Top: '4.999' }],
  ['Rect', { Width: '10', Depth: '1', Angle: '90', Left: '19.5', Top: '2' }],
  ['Rect', { Width: '3.333', Depth: '3.667', Left: '24.25', Top: '1.75' }],
  ['Rect', { Width: '6', Depth: '0.5', Left: '0', Top: '12' }],
  ['Rect', { Width: '4', Depth: '2', Angle: '30', Left: '29', Top: '8' }],
  ['Circle', { Diameter: '4.5', 'Centre X': '10.125', 'Centre Y': '12.5' }],
  ['Circle', { Diameter: '3', 'Centre X': '25', 'Centre Y': '14.875' }],
];

/** Left, top, right and bottom of each piece of `HALF_MAP`, then of each one's copy. */
const EXPECTED_EDGES = [
  [2, 3, 9, 7],
  [11.001, 4.999, 16.126, 7.374],
  [19.5, 2, 20.5, 12],
  [24.25, 1.75, 27.583, 5.417],
  [0, 12, 6, 12.5],
  [29, 8, 33.464, 11.732],
  [7.875, 10.25, 12.375, 14.75],
  [23.5, 13.375, 26.5, 16.375],

  [27, 29, 34, 33],
  [19.874, 28.626, 24.999, 31.001],
  [15.5, 24, 16.5, 34],
  [8.417, 30.583, 11.75, 34.25],
  [30, 23.5, 36, 24],
  [2.536, 24.268, 7, 28],
  [23.625, 21.25, 28.125, 25.75],
  [9.5, 19.625, 12.5, 22.625],
];

function getEdges(piece: TerrainPiece): number[] {
  const { minX, minY, maxX, maxY } = getOutlineBounds(getOutline(piece));
  return [minX, minY, maxX, maxY].map(roundStored);
}

test('8 measured pieces and one symmetry action give the 16-piece map, and one undo removes the copies', async ({
  app,
}) => {
  await app.launchBoard(buildDocument(), '?mode=data');

  for (const [tool, fields] of HALF_MAP) {
    await app.tapButton(tool);
    for (const [label, text] of Object.entries(fields)) await app.fillField(label, text);
  }
  await app.chooseMenuItem('Make symmetric');
  await app.tapButton('Rotate 180°');
  expect((await exportDocument(app)).terrain.map(getEdges)).toEqual(EXPECTED_EDGES);

  await app.tapButton('Undo');
  expect((await exportDocument(app)).terrain.map(getEdges)).toEqual(EXPECTED_EDGES.slice(0, 8));
});

test('a name and 5 taps lead from a fresh install to a playable mission with two squads', async ({ app }) => {
  await app.launchApp();

  await app.tapButton('New Board');
  await app.tapControl('textbox', 'Name');
  await app.page.keyboard.type('Club night');
  await app.chooseOption('Refinery');
  await app.tapButton('Create board');
  await app.chooseOption('Play');

  await expect(app.getDrawing(/ A\d at /)).toHaveCount(4);
  await expect(app.getDrawing(/ B\d at /)).toHaveCount(4);
  await expect(app.getControl('button', 'End step')).toBeEnabled();
});

test('a decimal comma and full-width digits save as 1.5', async ({ app }) => {
  await app.launchBoard(
    buildDocument({ terrain: [buildTerrainPiece(buildRect(6, 6, 14, 12))] }),
    '?mode=data',
  );
  await app.tapBoard({ x: 10, y: 9 });

  await app.fillField('Width', '1,5');
  await app.fillField('Depth', '１．５');

  expect((await exportDocument(app)).terrain).toMatchObject([buildRect(6, 6, 7.5, 7.5)]);
});

test('tapping the first vertex again closes a polygon', async ({ app }) => {
  const triangle = buildPolygon([6, 6], [20, 8], [12, 18]);
  await app.launchBoard(buildDocument(), '?mode=data', { preferences: { snapStepIn: 1 } });
  await app.tapButton('Polygon');

  for (const vertex of triangle.points) await app.tapBoard(vertex);
  await app.tapBoard(triangle.points[0]);

  expect((await exportDocument(app)).terrain).toMatchObject([triangle]);
});

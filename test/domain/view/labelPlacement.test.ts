import * as fc from 'fast-check';

import {
  containsPoint,
  expandBounds,
  getBoundsCorners,
  intersectBounds,
  type Bounds,
  type Size,
} from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { getViewportBounds } from '@/domain/view/camera';
import { placeDragLabel, placeLabels } from '@/domain/view/labelPlacement';

const VIEWPORT = { width: 320, height: 300 };
const SIZE = { width: 60, height: 20 };
const PROPERTY_OPTIONS = { seed: 20270106, numRuns: 500 };

const screenPoint = fc.record({ x: fc.nat(VIEWPORT.width), y: fc.nat(VIEWPORT.height) });
const labelSize = fc.record({ width: fc.integer({ min: 30, max: 180 }), height: fc.constant(22) });

function getLabelBounds({ x, y }: Point, { width, height }: Size) {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

function isOnScreen(bounds: Bounds) {
  return getBoundsCorners(bounds).every((corner) => containsPoint(getViewportBounds(VIEWPORT), corner));
}

describe('placeDragLabel', () => {
  it('is above the finger where there is room', () => {
    expect(placeDragLabel({ x: 160, y: 200 }, SIZE, VIEWPORT)).toEqual({ x: 160, y: 146 });
  });

  it('is beside the finger in a top corner', () => {
    expect(placeDragLabel({ x: 310, y: 10 }, SIZE, VIEWPORT)).toEqual({ x: 236, y: 14 });
  });

  it('is below the finger when it is too wide for either side', () => {
    expect(placeDragLabel({ x: 160, y: 10 }, { ...SIZE, width: 150 }, VIEWPORT)).toEqual({ x: 160, y: 64 });
  });

  it('is on screen and 44 pt from the finger everywhere', () => {
    const property = fc.property(screenPoint, labelSize, (touchPoint, size) => {
      const bounds = getLabelBounds(placeDragLabel(touchPoint, size, VIEWPORT), size);

      expect(isOnScreen(bounds)).toBe(true);
      expect(containsPoint(expandBounds(bounds, 43.9), touchPoint)).toBe(false);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('placeLabels', () => {
  it('keeps a required label that has no room', () => {
    const request = { size: { width: 40, height: 20 }, candidates: [{ x: 100, y: 100 }], isRequired: true };

    expect(placeLabels([request, request], [], { width: 200, height: 200 })[1]).toEqual({ x: 100, y: 100 });
  });

  const candidates = [
    { x: 100, y: 100 },
    { x: 200, y: 200 },
  ];
  const request = { size: SIZE, candidates };

  it('takes the first free candidate, and null without one', () => {
    expect(placeLabels([request, request, request], [], VIEWPORT)).toEqual([...candidates, null]);
  });

  it('prefers a candidate that covers no obstacle', () => {
    expect(placeLabels([request], [getLabelBounds(candidates[0], SIZE)], VIEWPORT)).toEqual([candidates[1]]);
  });

  it('keeps labels on screen and never overlaps two', () => {
    const anyRequest = fc.record({ size: labelSize, candidates: fc.array(screenPoint, { maxLength: 3 }) });
    const property = fc.property(fc.array(anyRequest), (requests) => {
      const centers = placeLabels(requests, [], VIEWPORT);

      const labels = centers.flatMap((center, index) =>
        center ? [getLabelBounds(center, requests[index].size)] : [],
      );
      const misplacedLabels = labels.filter(
        (label) =>
          !isOnScreen(label) || labels.some((other) => other !== label && intersectBounds(label, other)),
      );
      expect(misplacedLabels).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

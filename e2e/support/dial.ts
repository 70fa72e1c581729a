import { measureBearing, rotatePoint } from '@/domain/geometry/point';

import type { AppDriver } from './AppDriver';

const ARC_FRAME_COUNT = 12;

/** Drags the timing named `stepName` along the open dial's rim to the pointer at the top. */
export async function turnDial(app: AppDriver, stepName: string): Promise<void> {
  const center = await app.getCenter(app.getControl('slider', 'Timing dial'));
  const start = await app.getCenter(app.getControl('radio', stepName));
  const frameAngleDeg = -measureBearing(center, start) / ARC_FRAME_COUNT;

  await app.touch.pressFinger(start);
  for (let frame = 1; frame <= ARC_FRAME_COUNT; frame += 1) {
    await app.touch.moveFingers([rotatePoint(start, center, frame * frameAngleDeg)], 1);
  }
  await app.touch.releaseFingers();
}

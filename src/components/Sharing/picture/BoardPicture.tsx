import type { ReactNode } from 'react';

import { SceneLayers } from '@/components/Board/SceneLayers';
import { StaticCanvas } from '@/components/Board/StaticCanvas';
import { IDENTITY_CAMERA } from '@/domain/view/camera';
import { usePreferencesStore } from '@/store/usePreferencesStore';

import { Legend } from './Legend';
import { layOutPicture, type Picture } from './pictureLayout';

interface Props {
  picture: Picture;
  magnification: number;
}

/** The map and its legend, drawn by the board's own layers. */
export function BoardPicture({ picture, magnification }: Props): ReactNode {
  const preferences = usePreferencesStore((state) => state.preferences);
  const { scene, legendTurnStep } = picture;
  const { size, mapSize, camera } = layOutPicture(picture);
  const legendSize = { width: size.width, height: size.height - mapSize.height };

  return (
    <>
      <StaticCanvas projection={{ camera, viewport: mapSize, magnification }}>
        <SceneLayers scene={scene} preferences={preferences} />
      </StaticCanvas>
      {legendTurnStep && (
        <StaticCanvas projection={{ camera: IDENTITY_CAMERA, viewport: legendSize, magnification }}>
          <Legend
            scene={scene}
            turnStep={legendTurnStep}
            mapScale={camera.scale}
            displayUnit={preferences.displayUnit}
          />
        </StaticCanvas>
      )}
    </>
  );
}

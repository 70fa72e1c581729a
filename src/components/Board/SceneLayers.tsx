import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnitBadge } from '@/domain/board/unitBadges';
import type { Preferences } from '@/domain/preferences';
import type { BoardScene } from '@/domain/view/scene';

import { EdgeRulers } from './labels/EdgeRulers';
import { LabelLayer } from './labels/LabelLayer';
import { getSceneLabels } from './labels/sceneLabels';
import { GuideLines } from './layers/GuideLines';
import { HighlightLayer } from './layers/HighlightLayer';
import { MoveLayer } from './layers/MoveLayer';
import type { MoveAnimation } from './layers/PathAnimationView';
import { RingLayer } from './layers/RingLayer';
import { RulerLayer } from './layers/RulerLayer';
import { SightLayer } from './layers/SightLayer';
import { TerrainLayer } from './layers/TerrainLayer';
import { ThreatLayer } from './layers/ThreatLayer';
import { ThreatLines } from './layers/ThreatLines';
import { UnitLayer } from './layers/UnitLayer';
import { UnitMark } from './layers/UnitMark';

export interface SceneProps {
  scene: BoardScene;
  preferences: Preferences;
  moveAnimation?: MoveAnimation;
}

/** Draws `scene` from the bottom layer to the top. */
export function SceneLayers({ scene, preferences, moveAnimation }: SceneProps): ReactNode {
  const { t } = useTranslation();
  const { position, selectedUnit, sight, ruler, threat, comparedUnits } = scene;
  const { board, terrain, markers } = position;
  const { widthIn, heightIn } = board;
  const { displayUnit, showGrid, checkMove } = preferences;

  return (
    <>
      <TerrainLayer
        widthIn={widthIn}
        heightIn={heightIn}
        terrain={terrain}
        markers={markers}
        showGrid={showGrid}
        showTextures
      />
      {threat && <ThreatLayer widthIn={widthIn} heightIn={heightIn} map={threat.map} terrain={terrain} />}
      <EdgeRulers widthIn={widthIn} heightIn={heightIn} displayUnit={displayUnit} />
      <RingLayer board={board} units={scene.ringUnits} />
      <GuideLines guides={scene.guides} />
      {comparedUnits
        .filter((unit) => !unit.destroyed)
        .map((unit) => (
          <UnitMark
            key={unit.id}
            kind="compared"
            unit={unit}
            badge={getUnitBadge(unit, comparedUnits)}
            label={t('compare.outline', { name: unit.name })}
          />
        ))}
      <MoveLayer moves={scene.moves} checkMove={checkMove} />
      {threat && selectedUnit && <ThreatLines target={selectedUnit} enemies={threat.enemies} />}
      {sight?.line && <SightLayer source={sight.source} line={sight.line} terrain={terrain} />}
      <HighlightLayer scene={scene} />
      <UnitLayer position={position} displayUnit={displayUnit} moveAnimation={moveAnimation} />
      {sight?.enemyStatuses.map(({ unit, status }) => (
        <UnitMark
          key={unit.id}
          kind={status}
          unit={unit}
          label={t(`sight.marks.${status}`, { name: unit.name })}
        />
      ))}
      {ruler && <RulerLayer ruler={ruler} />}
      <LabelLayer
        labels={getSceneLabels(scene, preferences, t)}
        position={position}
        selectedUnit={selectedUnit}
      />
    </>
  );
}

import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Common/Banner';
import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import { Sheet } from '@/components/Common/Sheet';
import { Toggle } from '@/components/Common/Toggle';
import { getBoardBounds } from '@/domain/board/boardArea';
import { getLayoutGuides } from '@/domain/board/edgeGuides';
import type { BoardDocument } from '@/domain/board/types';
import { createImageCode } from '@/domain/boardCode/imageCode';
import type { TurnStep } from '@/domain/timeline/turnStep';
import type { ExportView } from '@/store/useExportStore';

import { OffscreenPicture } from './picture/OffscreenPicture';
import type { Picture } from './picture/pictureLayout';
import { PicturePreview } from './picture/PicturePreview';
import { useImageExport } from './useImageExport';

const FRAMINGS = ['view', 'board'] as const;

interface Props {
  document: BoardDocument;
  view: ExportView;
  turnStep: TurnStep;
  onClose: () => void;
}

export function ImageExportSheet({ document, view, turnStep, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [framing, setFraming] = useState<(typeof FRAMINGS)[number]>('view');
  const [hasLegend, setHasLegend] = useState(true);
  const [hasMeasurements, setHasMeasurements] = useState(false);
  const boardBounds = getBoardBounds(document.board);
  const picture: Picture = {
    scene: hasMeasurements ? { ...view.scene, guides: getLayoutGuides(view.scene.position) } : view.scene,
    area: framing === 'view' ? view.visibleArea : boardBounds,
    legendTurnStep: hasLegend ? turnStep : null,
  };
  const code = isDeepEqual(picture.area, boardBounds) ? createImageCode(document, view.snapshotIndex) : null;
  const { runningTask, isPermissionDenied, onPictureReady, saveImage, shareImage } = useImageExport(
    document.board.name,
    code,
  );

  const footer = (
    <>
      {isPermissionDenied && <Banner tone="warning" message={t('export.permissionDenied')} />}
      <View style={layout.tileRow}>
        <Button
          label={t('export.share')}
          icon="export-variant"
          variant="secondary"
          isBusy={runningTask === 'share'}
          style={layout.fill}
          onPress={shareImage}
        />
        <Button
          label={t('common.save')}
          icon="tray-arrow-down"
          isBusy={runningTask === 'save'}
          style={layout.fill}
          onPress={saveImage}
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet
        title={t('export.exportImage')}
        subtitle={t('export.imageSize')}
        footer={footer}
        onClose={onClose}
      >
        <PicturePreview picture={picture} heightFraction={0.34} />
        <SegmentedControl
          label={t('export.framing')}
          options={FRAMINGS.map((value) => ({ value, label: t(`export.framings.${value}`) }))}
          value={framing}
          onChange={setFraming}
        />
        <View>
          <Toggle label={t('export.legend')} isOn={hasLegend} onChange={setHasLegend} />
          <Toggle label={t('export.measurements')} isOn={hasMeasurements} onChange={setHasMeasurements} />
        </View>
        <Banner tone="info" message={t(code === null ? 'export.withoutCode' : 'export.withCode')} />
      </Sheet>
      {onPictureReady && <OffscreenPicture picture={picture} onReady={onPictureReady} />}
    </>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { Screen } from '@/components/Common/Screen';
import { ScreenFooter } from '@/components/Common/ScreenFooter';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import { SectionHeader } from '@/components/Common/SectionHeader';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardDocument } from '@/domain/board/types';
import { getShownTurnStep } from '@/domain/timeline/recordStep';
import { getCurrentTurnStep, type TurnStep } from '@/domain/timeline/turnStep';
import { createPlainScene } from '@/domain/view/scene';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { formatTurnStep, joinParts } from '@/i18n/formatText';
import { navigateBack } from '@/navigation';
import { useExportStore } from '@/store/useExportStore';

import { ImageExportSheet } from './ImageExportSheet';
import { PicturePreview } from './picture/PicturePreview';
import { TextExportCard } from './TextExportCard';

/** A board in play is named by its counters, as in its header, and a match log by its last step. */
function getPicturedTurnStep(document: BoardDocument, snapshotIndex: number | null): TurnStep {
  if (snapshotIndex !== null) return document.snapshots[snapshotIndex];
  return document.board.kind === 'board' ? getCurrentTurnStep(document.board) : getShownTurnStep(document);
}

interface Props {
  editor: DocumentEditor;
}

export function ExportScreen({ editor }: Props): ReactNode {
  const { t } = useTranslation();
  const { document } = editor;
  const { view: boardView, setView } = useExportStore((state) => state);
  const [isImageSheetOpen, setIsImageSheetOpen] = useState(false);
  // Opened from the Library or a match log, there is no view of the board.
  const view = boardView ?? {
    scene: createPlainScene(document),
    visibleArea: getBoardBounds(document.board),
    snapshotIndex: null,
  };
  const turnStep = getPicturedTurnStep(document, view.snapshotIndex);

  useEffect(() => () => setView(null), [setView]);

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} onBack={navigateBack} />
      <ScrollView contentContainerStyle={layout.list}>
        <SectionHeader icon="image-outline" title={t('export.image')} />
        <View style={[layout.card, layout.stack]}>
          <PicturePreview
            picture={{ scene: view.scene, area: view.visibleArea, legendTurnStep: null }}
            heightFraction={0.27}
          />
          <View>
            <AppText variant="headline">{document.board.name}</AppText>
            <AppText variant="caption">
              {joinParts(document.board.missionName, formatTurnStep(turnStep, t))}
            </AppText>
          </View>
          <Button
            label={t('export.exportImage')}
            icon="image-outline"
            variant="accent"
            onPress={() => setIsImageSheetOpen(true)}
          />
        </View>
        <SectionHeader icon="code-braces" title={t('import.code')} />
        <TextExportCard document={document} snapshotIndex={view.snapshotIndex} />
        <ScreenFooter />
      </ScrollView>
      {isImageSheetOpen && (
        <ImageExportSheet
          document={document}
          view={view}
          turnStep={turnStep}
          onClose={() => setIsImageSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

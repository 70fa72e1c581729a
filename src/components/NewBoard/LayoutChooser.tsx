import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FieldGroup } from '@/components/Common/FieldGroup';
import { BoardPickerSheet } from '@/components/Library/BoardPickerSheet';
import { SPACING } from '@/constants/designTokens';
import type { BoardPosition } from '@/domain/board/types';
import { createMissionBoard } from '@/domain/content/missionBoard';
import { MISSION_IDS } from '@/domain/content/missions';
import { createEditContext } from '@/services/createEditContext';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore } from '@/store/useLibraryStore';

import { LayoutOption } from './LayoutOption';

interface Props {
  /** The board whose terrain and markers are copied, or null for a blank board. */
  source: BoardPosition | null;
  onChange: (source: BoardPosition | null) => void;
}

export function LayoutChooser({ source, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasBoards = useLibraryStore((state) => state.summaries.length > 0);
  const [isPicking, setIsPicking] = useState(false);
  const [missions] = useState<BoardPosition[]>(() =>
    MISSION_IDS.map((missionId) =>
      createMissionBoard(missionId, (term) => t(`missionTerms.${term}`), createEditContext(services)),
    ),
  );
  const pickedBoard = source && !missions.includes(source) ? source : null;

  function pickBoard(board: BoardPosition): void {
    setIsPicking(false);
    onChange(board);
  }

  return (
    <FieldGroup label={t('boardForm.startFrom')}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.options}
      >
        <LayoutOption
          label={t('boardForm.blank')}
          icon="grid"
          position={null}
          isSelected={source === null}
          onPress={() => onChange(null)}
        />
        {missions.map((mission) => (
          <LayoutOption
            key={mission.board.id}
            label={mission.board.name}
            position={mission}
            isSelected={mission === source}
            onPress={() => onChange(mission)}
          />
        ))}
        {hasBoards && (
          <LayoutOption
            label={t('boardForm.existingBoard')}
            icon="map-plus"
            position={pickedBoard}
            isSelected={pickedBoard !== null}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ScrollView>
      {isPicking && (
        <BoardPickerSheet
          title={t('boardForm.existingBoard')}
          subtitle={t('boardForm.existingBoardHint')}
          emptyTitle={t('library.emptyTitle')}
          emptyMessage={t('library.emptyMessage')}
          isEligible={() => true}
          onPick={pickBoard}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  options: { gap: SPACING.xs, paddingHorizontal: SPACING.lg - 2, paddingTop: SPACING.xs },
});

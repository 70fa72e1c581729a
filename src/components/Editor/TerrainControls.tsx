import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/Common/layoutStyles';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import { Toggle } from '@/components/Common/Toggle';
import { updateTerrainPiece } from '@/domain/board/shapeEdits';
import { HEIGHT_CLASSES, type TerrainPiece } from '@/domain/board/types';
import type { ApplyEdit } from '@/hooks/useDocumentEditor';

interface Props {
  piece: TerrainPiece;
  applyEdit: ApplyEdit;
}

export function TerrainControls({ piece, applyEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const options = HEIGHT_CLASSES.map((value) => ({ value, label: t(`editor.heights.${value}`) }));

  function updatePiece(changes: Partial<TerrainPiece>): void {
    applyEdit((document) => updateTerrainPiece(document, piece.id, changes));
  }

  return (
    <View style={layout.row}>
      <SegmentedControl
        isContentSized
        label={t('editor.heightClass')}
        options={options}
        value={piece.heightClass}
        onChange={(heightClass) => updatePiece({ heightClass })}
      />
      <View style={layout.fill}>
        <Toggle
          label={t('editor.blocksSight')}
          description={piece.heightClass === 'low' ? t('editor.lowNeverBlocks') : undefined}
          isOn={piece.blocksLos}
          isCompact
          onChange={(blocksLos) => updatePiece({ blocksLos })}
        />
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { IconButton } from '@/components/Common/IconButton';
import { layout } from '@/components/Common/layoutStyles';
import { DockPanel } from '@/components/Workspace/DockPanel';
import { LIMITS } from '@/domain/board/limits';

import type { PolygonDraft } from './useDataState';

interface Props {
  draft: PolygonDraft;
  onChange: (draft: PolygonDraft | null) => void;
  onFinish: (draft: PolygonDraft) => void;
}

export function PolygonDraftPanel({ draft, onChange, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const vertexCount = draft.points.length;
  const canFinish = vertexCount >= LIMITS.vertexCount.min;

  return (
    <>
      <DockPanel
        title={t('editor.draftTitle')}
        description={t(canFinish ? 'editor.draftReady' : 'editor.draftIncomplete', { vertexCount })}
      >
        <IconButton
          label={t('editor.removeLastVertex')}
          icon="backspace-outline"
          isDisabled={vertexCount === 0}
          onPress={() => onChange({ ...draft, points: draft.points.slice(0, -1) })}
        />
      </DockPanel>
      <View style={layout.row}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          style={layout.fill}
          onPress={() => onChange(null)}
        />
        <Button
          label={t('common.done')}
          icon="check"
          isDisabled={!canFinish}
          style={layout.fill}
          onPress={() => onFinish(draft)}
        />
      </View>
    </>
  );
}

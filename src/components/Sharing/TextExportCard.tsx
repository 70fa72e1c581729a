import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Banner } from '@/components/Common/Banner';
import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { SegmentedControl } from '@/components/Common/SegmentedControl';
import type { BoardDocument } from '@/domain/board/types';
import { MAX_CODE_BYTES } from '@/domain/boardCode/codeFormat';
import { createExportCode, findFittingTurnRange, type ExportScope } from '@/domain/boardCode/exportDocument';
import { getTurnCount, hasRecordedStep } from '@/domain/timeline/turnStep';

import { TextExportButtons } from './TextExportButtons';
import { TurnRangeFields } from './TurnRangeFields';

const SCOPE_KINDS: ExportScope['kind'][] = ['game', 'turns', 'position'];

/** Rounds up, so that a code over the limit never reads as exactly the limit. */
function formatByteCount(byteCount: number, t: TFunction): string {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1000
    ? t('export.kilobytes', { size: Math.ceil(kilobytes) })
    : t('export.megabytes', { size: (Math.ceil(kilobytes / 102.4) / 10).toFixed(1) });
}

function SizeLimitNotice({
  document,
  onChoose,
}: {
  document: BoardDocument;
  onChoose: (scope: ExportScope) => void;
}): ReactNode {
  const { t } = useTranslation();
  const range = findFittingTurnRange(document);
  return (
    <>
      <Banner tone="error" title={t('export.tooLargeTitle')} message={t('export.tooLargeMessage')} />
      <Button
        label={t('export.useRange', { ...range })}
        onPress={() => onChoose({ kind: 'turns', ...range })}
      />
    </>
  );
}

interface Props {
  document: BoardDocument;
  /** The position that the user was looking at. Null is the current one. */
  snapshotIndex: number | null;
}

export function TextExportCard({ document, snapshotIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ExportScope>({ kind: 'game' });
  const code = createExportCode(document, scope);
  const turns = [...new Set(document.snapshots.map((snapshot) => snapshot.turn))];
  const initialScopes: Record<ExportScope['kind'], ExportScope> = {
    game: { kind: 'game' },
    turns: { kind: 'turns', firstTurn: turns[0], lastTurn: getTurnCount(document) },
    position: { kind: 'position', snapshotIndex },
  };

  return (
    <View style={[layout.card, layout.stack]}>
      {hasRecordedStep(document) && (
        <SegmentedControl
          label={t('export.scope')}
          options={SCOPE_KINDS.map((value) => ({ value, label: t(`export.scopes.${value}`) }))}
          value={scope.kind}
          onChange={(kind) => setScope(initialScopes[kind])}
        />
      )}
      {scope.kind === 'turns' && (
        <TurnRangeFields
          turns={turns}
          range={scope}
          onChange={(range) => setScope({ kind: 'turns', ...range })}
        />
      )}
      <View style={layout.row}>
        <AppText variant="caption" style={layout.fill}>
          {t(`export.scopeHints.${scope.kind}`)}
        </AppText>
        <AppText variant="figure">{formatByteCount(code.length, t)}</AppText>
      </View>
      {code.length > MAX_CODE_BYTES ? (
        <SizeLimitNotice document={document} onChoose={setScope} />
      ) : (
        <TextExportButtons code={code} boardName={document.board.name} />
      )}
    </View>
  );
}

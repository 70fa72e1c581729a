import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Common/IconButton';
import { IconTile } from '@/components/Common/IconTile';
import { layout } from '@/components/Common/layoutStyles';
import { ListRow } from '@/components/Common/ListRow';
import { COLORS, withOpacity } from '@/constants/designTokens';
import { useLibraryStore } from '@/store/useLibraryStore';
import { useToastStore } from '@/store/useToastStore';

import { DeleteRecordDialog } from './DeleteRecordDialog';

interface Props {
  boardId: string;
  /** Unknown when the record is missing from the index too. */
  name?: string;
}

export function UnreadableRow({ boardId, name }: Props): ReactNode {
  const { t } = useTranslation();
  const loadDocument = useLibraryStore((state) => state.loadDocument);
  const updateSummary = useLibraryStore((state) => state.updateSummary);
  const showToast = useToastStore((state) => state.showToast);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const title = name ?? t('library.unknownName');

  async function retryLoading(): Promise<void> {
    const document = await loadDocument(boardId);
    if (document) updateSummary(document);
    else showToast('error', t('shell.unreadableMessage'));
  }

  return (
    <View style={[layout.card, layout.row, styles.card]}>
      <ListRow
        title={title}
        description={t('library.unreadable')}
        leading={<IconTile icon="file-alert-outline" color={COLORS.danger} />}
        style={layout.fill}
        onPress={retryLoading}
      />
      <IconButton
        label={t('common.delete')}
        icon="trash-can-outline"
        color={COLORS.danger}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteRecordDialog boardId={boardId} name={title} onCancel={() => setIsConfirmingDelete(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: withOpacity(COLORS.danger, 0.5) },
});

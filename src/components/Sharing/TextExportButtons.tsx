import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Common/Banner';
import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { encodeUtf8 } from '@/domain/boardCode/bytes';
import { createFileName } from '@/domain/boardCode/fileName';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/services/ServicesContext';
import { useToastStore } from '@/store/useToastStore';

/** Android's clipboard and share intents fail on longer text. */
const MAX_INLINE_LENGTH = 100_000;

interface Props {
  code: string;
  boardName: string;
}

export function TextExportButtons({ code, boardName }: Props): ReactNode {
  const { t } = useTranslation();
  const { clipboard, shareSheet } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const { runningTask, runTask } = useExclusiveTask<'copy' | 'share' | 'file'>(t('export.textFailed'));
  const isLong = code.length > MAX_INLINE_LENGTH;

  async function copyText(): Promise<void> {
    await clipboard.setText(code);
    showToast('success', t('export.copied'));
  }
  const shareFile = (): Promise<void> =>
    shareSheet.shareFile({
      name: createFileName(boardName, 'txt'),
      mimeType: 'text/plain',
      bytes: encodeUtf8(code),
    });
  const shareText = (): Promise<void> => (isLong ? shareFile() : shareSheet.shareText(code));

  return (
    <>
      {isLong && <Banner tone="info" message={t('export.longCode')} />}
      <View style={layout.tileRow}>
        <Button
          label={t('export.copyText')}
          icon="content-copy"
          variant="secondary"
          isDisabled={isLong}
          isBusy={runningTask === 'copy'}
          style={layout.fill}
          onPress={() => runTask('copy', copyText)}
        />
        <Button
          label={t('export.shareText')}
          icon="export-variant"
          isBusy={runningTask === 'share'}
          style={layout.fill}
          onPress={() => runTask('share', shareText)}
        />
      </View>
      {!isLong && (
        <Button
          label={t('export.shareFile')}
          icon="file-document-outline"
          variant="secondary"
          isBusy={runningTask === 'file'}
          onPress={() => runTask('file', shareFile)}
        />
      )}
    </>
  );
}

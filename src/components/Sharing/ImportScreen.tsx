import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/Common/AppText';
import { Banner } from '@/components/Common/Banner';
import { Button } from '@/components/Common/Button';
import { EmptyState } from '@/components/Common/EmptyState';
import { FormScrollView } from '@/components/Common/FormScrollView';
import { layout } from '@/components/Common/layoutStyles';
import { Screen } from '@/components/Common/Screen';
import { ScreenFooter } from '@/components/Common/ScreenFooter';
import { ScreenHeader } from '@/components/Common/ScreenHeader';
import { copyDocument } from '@/domain/board/documentCopies';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useOnceGuard } from '@/hooks/useOnceGuard';
import { describeDecodeError } from '@/i18n/describeDecodeError';
import { navigateBack, openRecord, returnToTabs } from '@/navigation';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore } from '@/store/useLibraryStore';

import { CodeField } from './CodeField';
import { ImportPreview } from './ImportPreview';
import { useImportSource } from './useImportSource';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const displayUnit = useDisplayUnit();
  const saveDocument = useLibraryStore((state) => state.saveDocument);
  const { source, runningTask, setText, pasteText, chooseFile } = useImportSource();
  const isFirstCall = useOnceGuard();
  const { result } = source;

  function importDocument(): void {
    if (!result?.ok || !isFirstCall()) return;
    const boardId = saveDocument((context) => copyDocument(result.document, context));
    haptics.playFeedback('success');
    returnToTabs();
    openRecord(boardId, result.document.board.kind);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen>
        <ScreenHeader title={t('import.title')} onBack={navigateBack} />
        <FormScrollView>
          <View style={layout.tileRow}>
            <Button
              label={t('import.paste')}
              icon="clipboard-outline"
              variant="secondary"
              isBusy={runningTask === 'paste'}
              style={layout.fill}
              onPress={pasteText}
            />
            <Button
              label={t('import.chooseFile')}
              icon="file-document-outline"
              variant="secondary"
              isBusy={runningTask === 'file'}
              style={layout.fill}
              onPress={chooseFile}
            />
          </View>
          <CodeField source={source} onChangeText={setText} />
          {result === null && (
            <EmptyState
              icon="tray-arrow-down"
              title={t('import.emptyTitle')}
              message={t('import.emptyMessage')}
            />
          )}
          {result?.ok === false && (
            <Banner tone="error" {...describeDecodeError(result.error, displayUnit, t)} />
          )}
          {result?.ok && <ImportPreview document={result.document} />}
        </FormScrollView>
        <ScreenFooter>
          <AppText variant="caption" style={layout.centeredText}>
            {t('import.neverOverwrites')}
          </AppText>
          <Button
            label={t('import.title')}
            icon="tray-arrow-down"
            isDisabled={!result?.ok}
            onPress={importDocument}
          />
        </ScreenFooter>
      </Screen>
    </KeyboardAvoidingView>
  );
}

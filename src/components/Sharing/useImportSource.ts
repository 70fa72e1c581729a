import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { decodeBoardCode, type DecodeResult } from '@/domain/boardCode/decodeBoardCode';
import { checkFileSize, decodeBoardFile } from '@/domain/boardCode/decodeBoardFile';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/services/ServicesContext';
import type { PickedFile } from '@/services/types';
import { useToastStore } from '@/store/useToastStore';

/** A native text field stalls on long text, so anything longer is shown as a read-only excerpt. */
const MAX_EDITABLE_LENGTH = 400;

export interface ImportSource {
  /** What the field shows: the text, its start, or a file name. */
  text: string;
  isEditable: boolean;
  /** Null while there is no input. */
  result: DecodeResult | null;
}

interface ImportSourceState {
  source: ImportSource;
  runningTask: 'paste' | 'file' | null;
  setText: (text: string) => void;
  pasteText: () => void;
  chooseFile: () => void;
}

function readText(text: string): ImportSource {
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;
  const isBlank = isEditable && text.trim() === '';
  return {
    text: text.slice(0, MAX_EDITABLE_LENGTH),
    isEditable,
    result: isBlank ? null : decodeBoardCode(text),
  };
}

async function readFile(file: PickedFile): Promise<ImportSource> {
  const error = checkFileSize(file);
  const result: DecodeResult = error ? { ok: false, error } : decodeBoardFile(await file.readBytes());
  return { text: file.name, isEditable: false, result };
}

export function useImportSource(): ImportSourceState {
  const { t } = useTranslation();
  const { clipboard, filePicker } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const { runningTask, runTask } = useExclusiveTask<'paste' | 'file'>(t('import.readFailed'));
  const [source, setSource] = useState(() => readText(''));

  async function pasteText(): Promise<void> {
    const text = await clipboard.getText();
    if (text === '') showToast('warning', t('import.clipboardEmpty'));
    else setSource(readText(text));
  }

  async function chooseFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file) setSource(await readFile(file).finally(file.release));
  }

  return {
    source,
    runningTask,
    setText: (text) => setSource(readText(text)),
    pasteText: () => runTask('paste', pasteText),
    chooseFile: () => runTask('file', chooseFile),
  };
}

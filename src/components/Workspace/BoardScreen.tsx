import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBoardView } from '@/components/Board/useBoardView';
import { DataMode } from '@/components/Editor/DataMode';
import { PlayMode } from '@/components/Play/PlayMode';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import type { BoardMode } from '@/navigation';

interface Props {
  editor: DocumentEditor;
}

export function BoardScreen({ editor }: Props): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: BoardMode }>();
  const { board } = editor.document;
  const view = useBoardView(board);

  if (board.kind === 'matchLog')
    return <Redirect href={{ pathname: '/match/[id]', params: { id: board.id } }} />;
  return mode === 'data' ? (
    <DataMode editor={editor} view={view} />
  ) : (
    <PlayMode editor={editor} view={view} />
  );
}

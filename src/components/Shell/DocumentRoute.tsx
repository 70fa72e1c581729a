import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { LoadingState } from '@/components/Common/LoadingState';
import { Screen } from '@/components/Common/Screen';
import { useDocumentEditor, type DocumentEditor } from '@/hooks/useDocumentEditor';

import { NotFoundScreen } from './NotFoundScreen';

interface Props {
  screen: ComponentType<{ editor: DocumentEditor }>;
}

/** Opens the document of the route's `id` parameter and renders `screen` once it has loaded. */
export function DocumentRoute({ screen: DocumentScreen }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useDocumentEditor(id);

  if (result.status === 'ready') return <DocumentScreen key={id} editor={result.editor} />;
  if (result.status !== 'loading') return <NotFoundScreen reason={result.status} />;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { DocumentRoute } from '@/components/Shell/DocumentRoute';
import { BoardScreen } from '@/components/Workspace/BoardScreen';

export default function BoardRoute(): ReactNode {
  return <DocumentRoute screen={BoardScreen} />;
}

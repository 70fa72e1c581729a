import type { ReactNode } from 'react';

import { MatchDetailScreen } from '@/components/MatchLog/MatchDetailScreen';
import { DocumentRoute } from '@/components/Shell/DocumentRoute';

export default function MatchRoute(): ReactNode {
  return <DocumentRoute screen={MatchDetailScreen} />;
}

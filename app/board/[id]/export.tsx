import type { ReactNode } from 'react';

import { ExportScreen } from '@/components/Sharing/ExportScreen';
import { DocumentRoute } from '@/components/Shell/DocumentRoute';

export default function ExportRoute(): ReactNode {
  return <DocumentRoute screen={ExportScreen} />;
}

import type { ReactNode } from 'react';

import { PlaybackScreen } from '@/components/Playback/PlaybackScreen';
import { DocumentRoute } from '@/components/Shell/DocumentRoute';

export default function PlaybackRoute(): ReactNode {
  return <DocumentRoute screen={PlaybackScreen} />;
}

import type { EditContext } from '@/domain/board/types';

import type { Services } from './types';

export function createEditContext({ createId }: Pick<Services, 'createId'>): EditContext {
  return { createId, timestamp: new Date().toISOString() };
}

import type { DisplayUnit } from '@/domain/preferences';
import { usePreferencesStore } from '@/store/usePreferencesStore';

export function useDisplayUnit(): DisplayUnit {
  return usePreferencesStore((state) => state.preferences.displayUnit);
}

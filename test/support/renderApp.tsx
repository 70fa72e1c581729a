import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { AppProviders } from '@/components/Shell/AppProviders';
import type { BoardDocument } from '@/domain/board/types';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { createPersistence } from '@/storage/createPersistence';
import { createStores } from '@/store/createStores';
import { createFakeServices } from '@test/fakes/fakeServices';

const ROUTES_DIRECTORY = join(__dirname, '../../app');
/** Long enough for storage reads and analysis slices, and well short of the autosave delay. */
const SETTLE_DURATION_MS = 20;

interface RenderOptions {
  documents?: BoardDocument[];
  preferences?: Partial<Preferences>;
  path?: string;
  services?: ReturnType<typeof createFakeServices>;
}

/** Stands in for Metro's `require.context`. `renderRouter` would replace Reanimated with a stateless mock. */
function createRouteContext() {
  const keys = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => `./${path}`);
  const loadRoute = (key: string) => jest.requireActual(join(ROUTES_DIRECTORY, key));
  return Object.assign(loadRoute, { keys: () => keys, resolve: (key: string) => key, id: 'app' });
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Stores `documents` and `preferences`, then launches the real routes on fake services. */
export async function renderApp({
  documents = [],
  preferences,
  path = '/',
  services = createFakeServices(),
}: RenderOptions = {}) {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  const persistence = createPersistence(services.storage, () => undefined);
  documents.forEach(persistence.saveDocument);
  if (preferences) persistence.savePreferences({ ...DEFAULT_PREFERENCES, ...preferences });
  await persistence.flushWrites();

  const stores = createStores(services);
  render(
    <AppProviders services={services} stores={stores} onReady={() => undefined}>
      <ExpoRoot context={createRouteContext()} location={path} />
    </AppProviders>,
  );
  await advanceTime();
  return { services, stores };
}

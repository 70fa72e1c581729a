import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { AppProviders } from '@/components/Shell/AppProviders';
import type { BoardDocument } from '@/domain/board/types';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { createPersistence } from '@/storage/createPersistence';
import { AUTOSAVE_DELAY_MS } from '@/storage/writeQueue';
import { createStores } from '@/store/createStores';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';
import { createFakeStorage } from '@test/fakes/fakeStorage';

const ROUTES_DIRECTORY = join(__dirname, '../../app');
/** Long enough for storage reads and analysis slices, and well short of the autosave delay. */
const SETTLE_DURATION_MS = 20;
/** Just after local midnight, so that the UTC day differs in time zones east of Greenwich. */
const LAUNCH_TIME = new Date(2027, 0, 8, 0, 30);

export interface RenderOptions {
  documents?: BoardDocument[];
  preferences?: Partial<Preferences>;
  path?: string;
  services?: FakeServices;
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
  jest.useFakeTimers({ now: LAUNCH_TIME, doNotFake: ['queueMicrotask', 'nextTick'] });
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

function copyStorage({ storage }: FakeServices) {
  return createFakeStorage(Object.fromEntries(storage.entries));
}

/** Launches on what `services.storage` holds now. Queued writes are lost, as when the process is killed. */
export function relaunchApp(services: FakeServices, path = '/') {
  const storage = copyStorage(services);
  screen.unmount();
  return renderApp({ services: createFakeServices(storage), path });
}

export function waitForAutosave() {
  return advanceTime(AUTOSAVE_DELAY_MS);
}

/** Waits for the autosave, then returns every readable document in storage, oldest first. */
export async function readSavedDocuments(services: FakeServices) {
  await waitForAutosave();
  const persistence = createPersistence(copyStorage(services), () => undefined);
  const { summaries } = await persistence.loadLibrary();
  const results = await Promise.all(summaries.map(({ id }) => persistence.loadDocument(id)));
  return results.flatMap((result) => (result.status === 'ready' ? [result.document] : []));
}

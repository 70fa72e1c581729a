import { screen } from '@testing-library/react-native';

import { buildDocument, buildUnit } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { createFakeStorage } from '@test/fakes/fakeStorage';
import { getButton, queryButton } from '@test/support/queries';
import { readSavedDocuments, relaunchApp, renderApp, waitForAutosave } from '@test/support/renderApp';
import { chooseOption, fillField, pressButton } from '@test/support/userActions';

async function deleteTemplate(name: string) {
  await pressButton(name);
  await pressButton('Delete');
  await pressButton('Delete');
}

it('filters templates by type', async () => {
  await renderApp({ path: '/roster' });

  await chooseOption('Drones');

  expect(getButton('Wasp')).toBeOnTheScreen();
  expect(queryButton('Lancer')).toBeNull();
});

it('creates a template', async () => {
  await renderApp({ path: '/roster' });

  await pressButton('New unit');
  await fillField('Name', 'Gnat');
  await chooseOption('Drone');
  await fillField('Move', '14');
  await pressButton('Save');

  expect(getButton('Gnat')).toHaveTextContent(/Drone · Move 14 in/);
});

it('edits a template', async () => {
  await renderApp({ path: '/roster' });

  await pressButton('Wasp');
  await fillField('Move', '3');
  await pressButton('Save');

  expect(getButton('Wasp')).toHaveTextContent(/Move 3 in/);
});

it('duplicates a template under a new name', async () => {
  await renderApp({ path: '/roster' });

  await pressButton('Wasp');
  await pressButton('Duplicate');

  expect(getButton('Wasp 2')).toHaveTextContent(/Drone · Move 10 in/);
});

it('stays empty after every starter template is deleted and the app is relaunched', async () => {
  const { services } = await renderApp({ path: '/roster' });
  for (const name of ['Lancer', 'Bulwark', 'Wasp', 'Beacon', 'Harrier', 'Longbow'])
    await deleteTemplate(name);
  await waitForAutosave();

  await relaunchApp(services, '/roster');

  expect(screen.getByText('No units here')).toBeOnTheScreen();
});

it('offers no edit that would overwrite an unreadable roster', async () => {
  const services = createFakeServices(createFakeStorage({ roster: '{"version":1,"temp' }));

  await renderApp({ services, path: '/roster' });

  expect(screen.getByText('Cannot load the roster')).toBeOnTheScreen();
  expect(queryButton('New unit')).toBeNull();
});

it('stores the new roster that the user confirms in place of an unreadable one', async () => {
  const services = createFakeServices(createFakeStorage({ roster: '{"version":1,"temp' }));
  await renderApp({ services, path: '/roster' });

  await pressButton('Start a new roster');
  await pressButton('Replace');
  await waitForAutosave();
  await relaunchApp(services, '/roster');

  expect(getButton('Lancer')).toBeOnTheScreen();
});

describe('a placed unit', () => {
  const DOCUMENT = buildDocument({ units: [buildUnit({ templateId: 'starter-lancer' })] });

  it('keeps its values when its template is edited', async () => {
    const { services } = await renderApp({ documents: [DOCUMENT], path: '/roster' });

    await pressButton('Lancer');
    await fillField('Move', '3');
    await pressButton('Save');

    expect(await readSavedDocuments(services)).toEqual([DOCUMENT]);
  });

  it('stays on its board when its template is deleted', async () => {
    const { services } = await renderApp({ documents: [DOCUMENT], path: '/roster' });

    await deleteTemplate('Lancer');

    expect(await readSavedDocuments(services)).toEqual([DOCUMENT]);
  });
});

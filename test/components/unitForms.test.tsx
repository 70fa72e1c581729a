import { screen } from '@testing-library/react-native';

import { buildDocument, buildUnit } from '@test/builders';
import { DUEL_BOARD, LIMIT_BOARD, PILOTED_BOARD, RECORDED_GAME } from '@test/support/boards';
import { getAlert, getButton, getImage, queryButton } from '@test/support/queries';
import { readSavedDocuments, renderApp } from '@test/support/renderApp';
import { renderDataMode } from '@test/support/renderBoard';
import { chooseOption, fillField, pressButton, pressSystemBack } from '@test/support/userActions';

async function openLancerPanel(document = DUEL_BOARD) {
  const { services } = await renderDataMode(document);
  await pressButton('Lancer A1');
  return services;
}

describe('the unit panel', () => {
  it.each(['1,5', '１．５'])('saves %s as 1.5', async (text) => {
    const services = await openLancerPanel();

    await fillField('Base radius', text);
    await pressButton('Save');

    const [{ units }] = await readSavedDocuments(services);
    expect(units[0].baseRadiusIn).toBe(1.5);
  });

  it('stores typed centimetres as inches', async () => {
    const { services } = await renderDataMode(DUEL_BOARD, { preferences: { displayUnit: 'cm' } });

    await pressButton('Lancer A1');
    await fillField('Move', '25.4');
    await pressButton('Save');

    const [{ units }] = await readSavedDocuments(services);
    expect(units[0].moveIn).toBe(10);
  });

  it('leaves every length exact after ten unedited saves in centimetres', async () => {
    const unit = buildUnit({ baseRadiusIn: 1.001, ranges: [{ label: 'Rifle', minIn: 0, maxIn: 12 }] });
    const { services } = await renderDataMode(buildDocument({ units: [unit] }), {
      preferences: { displayUnit: 'cm' },
    });

    for (let saveCount = 0; saveCount < 10; saveCount += 1) {
      await pressButton('Lancer A1');
      await pressButton('Save');
    }

    const [{ units }] = await readSavedDocuments(services);
    expect(units).toEqual([unit]);
  });

  it.each([
    ['Move', 'fast', /^Must be/],
    ['Base radius', '7', 'Must be 0.1 to 6 in.'],
    ['Minimum', '13', 'Must not be less than the minimum.'],
  ])('refuses %s "%s" inline and keeps the text', async (label, text, message) => {
    await openLancerPanel();

    await fillField(label, text);
    await pressButton('Save');

    expect(getAlert(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('clears the error of the maximum when the minimum is corrected', async () => {
    await openLancerPanel();
    await fillField('Minimum', '13');
    await pressButton('Save');

    await fillField('Minimum', '2');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('moves the unit to the other side', async () => {
    await openLancerPanel();

    await chooseOption('Side B');
    await pressButton('Save');

    expect(getButton(/^Lancer B\d$/)).toBeOnTheScreen();
  });

  it('adds a cone area', async () => {
    const services = await openLancerPanel();

    await pressButton('Add effect area');
    await fillField('Reach', '5');
    await chooseOption('Cone');
    await fillField('Angle', '60');
    await pressButton('Save');

    const [{ units }] = await readSavedDocuments(services);
    expect(units[0].effectAreas).toEqual([{ label: '', shape: 'cone', sizeIn: 5, angleDeg: 60 }]);
  });

  it('asks before closing with changes, and Keep editing keeps them', async () => {
    await openLancerPanel();
    await fillField('Name', 'Vanguard');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vanguard');
  });

  it("asks on Android's back action too, and Discard saves nothing", async () => {
    const services = await openLancerPanel();
    await fillField('Name', 'Vanguard');

    await pressSystemBack(services);
    await pressButton('Discard');

    expect(getButton('Lancer A1')).toBeOnTheScreen();
  });

  it('saves the unit to the roster', async () => {
    await openLancerPanel();
    await fillField('Name', 'Vanguard');

    await pressButton('Save to roster');
    await pressButton('Save');
    await pressButton('Unit');

    expect(getButton('Add Vanguard')).toBeOnTheScreen();
  });

  it('duplicates the unit', async () => {
    await openLancerPanel();

    await pressButton('Duplicate');

    expect(getButton('Lancer 2 A2')).toBeSelected();
  });

  it('keeps typed text when the deletion of a recorded unit is cancelled', async () => {
    await openLancerPanel(RECORDED_GAME);
    await fillField('Name', 'Vanguard');

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vanguard');
  });

  it('offers Mark destroyed in place of deleting a recorded unit', async () => {
    await openLancerPanel(RECORDED_GAME);

    await pressButton('Delete');
    await pressButton('Mark destroyed');

    expect(getImage('Lancer A1 at 10, 18 · Destroyed')).toBeOnTheScreen();
  });
});

describe('the pilot form', () => {
  async function openPilotForm() {
    const services = await openLancerPanel(PILOTED_BOARD);
    await pressButton('Edit pilot Kestrel');
    return services;
  }

  it('edits a dial step', async () => {
    await openPilotForm();

    await fillField('Timing 2', 'Brace');
    await fillField('Value 2', '１０');
    await pressButton('Save');

    expect(getButton('Edit pilot Kestrel')).toHaveTextContent(/Swift 2 · Brace 10 · Fire 7/);
  });

  it.each(['11', '2.5'])('refuses the dial value %s', async (text) => {
    await openPilotForm();

    await fillField('Value 1', text);
    await pressButton('Save');

    expect(getAlert('Must be a whole number, 1 to 10.')).toBeOnTheScreen();
  });

  it('says why a fifth dial step cannot be added', async () => {
    await openPilotForm();

    await pressButton('Add timing');

    expect(getButton('Add timing')).toBeDisabled();
    expect(getButton('Add timing')).toHaveTextContent(/4 is the limit/);
  });

  it('removes the pilot, which hides Plan', async () => {
    await openPilotForm();

    await pressButton('Remove pilot');
    await pressButton('Close');
    await chooseOption('Play');
    await pressButton('Lancer A1');

    expect(queryButton('Plan')).toBeNull();
  });
});

describe('adding units', () => {
  it('copies a side, with its pilots, from another board', async () => {
    const { services } = await renderDataMode(buildDocument({ id: 'target', name: 'Target' }), {
      documents: [PILOTED_BOARD],
    });

    await pressButton('Unit');
    await pressButton('Copy a side');
    await pressButton('Test board');
    await pressButton('Add 1 unit');

    const [{ units, pilots }] = await readSavedDocuments(services);
    expect(units).toMatchObject([{ name: 'Lancer', side: 'A' }]);
    expect(pilots).toMatchObject([{ name: 'Kestrel', unitId: units[0].id }]);
  });

  it('says why a 41st unit cannot be added', async () => {
    await renderApp({ documents: [LIMIT_BOARD], path: '/board/board?mode=data' });

    await pressButton('Unit');

    expect(getAlert('A board holds at most 40 units.')).toBeOnTheScreen();
    expect(getButton('Add Wasp')).toBeDisabled();
  });
});

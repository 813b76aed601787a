import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { addPlate, seedRun } from '../support/rtRecords';

async function openPlateScreen(name) {
  const storage = await seedRun({ isConfirmed: true });
  const plate = await addPlate(storage);
  return renderApp({ storage, route: { name, params: { plateId: plate.id } } });
}

describe('a plate', () => {
  test('names the shortage after its recipe takes more cDNA', async () => {
    await openPlateScreen('PlateMixes');

    await pressButton(/^SYBR, 10 µL/);
    await fillField('cDNA per well', '4');
    await pressButton('Save');

    expect(screen.getByText('Not enough cDNA for S1')).toBeVisible();
  });

  test('is marked as plated at the end of the guide', async () => {
    await openPlateScreen('PipettingGuide');
    for (const name of ['Next: Gapdh', 'Next: S1', 'Next: NTC', 'Finish']) await pressButton(name);

    await pressButton('Mark as plated');

    expect(screen.getByText('4 of 4 steps done')).toBeVisible();
    expect(screen.getByText('No unplated plates')).toBeVisible();
  });

  test('ticks one guide step for a double tap on Next', async () => {
    await openPlateScreen('PipettingGuide');
    jest.useFakeTimers();

    for (const elapsedTimeMs of [150, 1000]) {
      fireEvent.press(screen.getByRole('button', { name: /^Next/ }));
      await act(() => jest.advanceTimersByTimeAsync(elapsedTimeMs));
    }
    jest.useRealTimers();

    expect(await screen.findByRole('heading', { name: 'Pipette Gapdh' })).toBeVisible();
    expect(screen.getByText('1 of 4 steps done')).toBeVisible();
  });

  test('stays on a guide step whose tick fails to save', async () => {
    const { database } = await openPlateScreen('PipettingGuide');
    database.failWrites();

    await pressButton('Next: Gapdh');

    expect(screen.getByRole('heading', { name: 'Pipette Tnf' })).toBeVisible();
    expect(screen.getByText('Couldn’t save. Storage is full.')).toBeVisible();
  });
});

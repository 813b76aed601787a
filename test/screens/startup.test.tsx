import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

describe('a database that fails to open', () => {
  async function renderWithFailingDatabase() {
    const openDatabase = jest
      .fn(() => openSqlJsDatabase())
      .mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp({ serviceOverrides: { openDatabase } });
  }

  test('shows an error screen', async () => {
    await renderWithFailingDatabase();

    expect(await screen.findByText('Couldn’t open your data')).toBeVisible();
  });

  test('opens after a retry', async () => {
    await renderWithFailingDatabase();

    await pressButton('Try again');

    expect(await screen.findByText('From RNA to figure')).toBeVisible();
  });
});

describe('a form whose save fails', () => {
  async function submitWithFullStorage() {
    const { database } = await renderApp();
    await pressButton('New experiment');
    await fillField('Name', 'Fasted liver');
    database.failWrites();
    await pressButton('Create experiment');
    return database;
  }

  test('names the cause', async () => {
    await submitWithFullStorage();

    expect(screen.getByText('Storage is full. Your values are still here.')).toBeVisible();
  });

  test('saves the same values on a retry', async () => {
    const database = await submitWithFullStorage();
    database.allowWrites();

    await pressButton('Try again');

    expect(await screen.findByText('Fasted liver')).toBeOnTheScreen();
  });

  test('asks before its values are discarded', async () => {
    await submitWithFullStorage();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { api, launchSignedIn, listServerRows, user } from './support/app';
import { advanceTime } from './support/device';
import { fillField, openTab, pressButton, selectChip, selectRating } from './support/interactions';

let horseId: string;

beforeEach(async () => {
  horseId = (await user.createHorse()).id;
});

const listWrites = () =>
  api.requests.filter(({ method, path }) => method !== 'GET' && !path.startsWith('/auth'));

describe('a new session', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressButton('Log training');
    await selectChip('Hack');
    await selectRating(7);
  });

  test('tapping Save twice sends one request', async () => {
    api.delayResponses(() => 500);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(1000);

    expect(listWrites()).toHaveLength(1);
  });

  test('a retry after a lost response leaves one row', async () => {
    api.failWith('lostResponse');
    await pressButton('Save');
    api.clearFault();

    await pressButton('Retry');

    expect(listWrites()).toHaveLength(2);
    expect(await listServerRows('/training-sessions')).toHaveLength(1);
  });

  test.each(['-5', '1.5', '601', 'an hour'])(
    'the duration %j gets a field message',
    async (text) => {
      await fillField('Minutes', text);
      await pressButton('Save');

      expect(screen.getByText('Enter whole minutes, from 1 to 600.')).toBeOnTheScreen();
      expect(listWrites()).toEqual([]);
    },
  );

  test('a field message from the server appears at its field', async () => {
    await user.delete(`/horses/${horseId}`);

    await pressButton('Save');

    expect(screen.getByText('Choose one of your horses.')).toBeOnTheScreen();
  });

  test('a screen reader can adjust the rating', async () => {
    const nativeEvent = { actionName: 'increment' };

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
    await advanceTime(50);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '8 out of 10' });
  });
});

describe('an existing record', () => {
  beforeEach(async () => {
    await user.createRecord({ horseId, rating: 5 });
    await launchSignedIn();
    await openTab('Health');
    await pressButton(/Trim/);
  });

  test('an edit sends only the changed fields', async () => {
    await pressButton('Edit');
    await selectRating(9);
    await pressButton('Save');

    expect(listWrites().map(({ body }) => body)).toEqual([{ rating: 9 }]);
  });

  test('a change that is reverted after a lost response is reverted on the server', async () => {
    await pressButton('Edit');
    await selectRating(9);
    api.failWith('lostResponse');
    await pressButton('Save');
    api.clearFault();

    await selectRating(5);
    await pressButton('Retry');

    expect(await listServerRows('/health-records')).toMatchObject([{ rating: 5 }]);
  });

  test('cancelling the delete confirmation sends nothing', async () => {
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(listWrites()).toEqual([]);
  });

  test('a confirmed delete removes it from the list', async () => {
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No health records yet')).toBeOnTheScreen();
  });
});

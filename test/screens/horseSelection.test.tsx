import { screen } from '@testing-library/react-native';
import { launchSignedIn, user } from './support/app';
import { getSelectedChips, openTab, pressButton, selectChip } from './support/interactions';

beforeEach(async () => {
  const juniper = await user.createHorse({ name: 'Juniper' });
  const bramble = await user.createHorse({ name: 'Bramble' });
  await user.createRecord({ horseId: juniper.id, title: 'New shoes' });
  await user.createRecord({ horseId: bramble.id, title: 'Worming' });
  await launchSignedIn();
});

async function filterHealthByBramble() {
  await openTab('Health');
  await pressButton('Filter by horse: All horses');
  await pressButton('Bramble');
}

test('Save is disabled until a horse is picked', async () => {
  await pressButton('Log health');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await selectChip('Juniper');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('the filter chip limits a list to one horse', async () => {
  await filterHealthByBramble();

  expect(await screen.findByText('Worming')).toBeOnTheScreen();
  expect(screen.queryByText('New shoes')).toBeNull();
});

test('a form opened under a horse filter has that horse picked', async () => {
  await filterHealthByBramble();

  await pressButton('Add health record');

  expect(getSelectedChips()).toContain('Bramble');
});

test('a form opened from a horse’s page has that horse picked', async () => {
  await openTab('My Horses');
  await pressButton(/^Juniper/);

  await pressButton('Log training');

  expect(getSelectedChips()).toContain('Juniper');
});

test('deleting the filtered horse resets the filter', async () => {
  await filterHealthByBramble();
  await openTab('My Horses');
  await pressButton(/^Bramble/);

  await pressButton('Delete');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Filter by horse: All horses' }),
  ).toBeOnTheScreen();
});

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { api, launchSignedIn, user } from './support/app';
import { dumpStorage } from './support/device';
import { fillField, pressButton, selectChip } from './support/interactions';

const FARRIER = { role: 'farrier', name: 'Tom', phone: '+442079460958' };

beforeEach(async () => {
  await user.createHorse({ breed: 'Connemara', birthYear: 2018 });
  await user.patch('/me', {
    phone: '+447700900123',
    address: 'Home',
    yardName: 'Oak Yard',
    contacts: [FARRIER],
  });
  await launchSignedIn();
  await pressButton('Settings');
});

const listContactNames = async () => (await user.get('/me')).body.contacts.map(({ name }) => name);

describe('contact details', () => {
  beforeEach(() => pressButton(/^Contact details/));

  test('tapping a number dials it', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);

    await pressButton(/020 7946 0958/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460958');
  });

  test('the contact card goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await pressButton('Share contact card');

    const sections = [
      'OWNER\nAlex\n+44 7700 900123',
      'HORSES\nJuniper (Mare, Connemara, 9 yrs)',
      'YARD\nOak Yard',
      'WHO TO CALL\nFarrier: Tom, +44 20 7946 0958',
    ];
    expect(share).toHaveBeenCalledWith({ message: sections.join('\n\n') });
  });

  test('adding a person keeps one that another device added meanwhile', async () => {
    await pressButton(/^Add a person/);
    await user.patch('/me', { contacts: [FARRIER, { ...FARRIER, name: 'Ann' }] });
    await selectChip('Dentist');
    await fillField('Name', 'Lee');
    await fillField('Phone', '+1 (415) 555-0132');

    await pressButton('Save');

    expect(await listContactNames()).toEqual(['Tom', 'Ann', 'Lee']);
  });

  test('a person can be removed', async () => {
    await pressButton('Options for Tom');
    await pressButton('Remove');
    await pressButton('Remove');

    expect(await listContactNames()).toEqual([]);
  });
});

describe('the exported file', () => {
  const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

  beforeEach(async () => {
    api.stubRoute('GET /me/export', [...Buffer.from('{"profile":"Zoë"}')]);
    await pressButton('Export my data');
  });

  test('goes to the share sheet', async () => {
    expect(await getSharedFile().text()).toBe('{"profile":"Zoë"}');
  });

  test('is deleted at sign-out', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(getSharedFile().exists).toBe(false);
  });
});

test('retrying an account deletion whose response was lost leaves nothing on the device', async () => {
  await pressButton('Delete account');
  await fillField('Type your e-mail to confirm', user.profile.email);
  api.failWith('lostResponse');
  await pressButton('Delete my account');
  api.clearFault();

  await pressButton('Delete my account');

  expect(await dumpStorage()).not.toContain('account:');
});

import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { api, launchSignedIn, listServerRows, signOut } from './support/app';
import { fillField, pressButton, selectChip } from './support/interactions';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function choosePhoto(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///resized.jpg' }));
  const context = { resize: jest.fn(), renderAsync: async () => ({ width, height, saveAsync }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as any);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///original.heic' }] } as any);
  await pressButton('Choose photo');
  return { resize: context.resize, saveAsync };
}

beforeEach(async () => {
  await launchSignedIn();
  await pressButton('Add a horse to get started');
  await fillField('Name', 'Fern');
  await selectChip('Mare');
});

test('an age is saved as a birth year', async () => {
  await fillField('Age', '12');
  await pressButton('Save');

  expect(await listServerRows('/horses')).toMatchObject([{ birthYear: 2015 }]);
});

test.each([
  [4000, 3000, [[{ width: 1024 }]]],
  [3000, 4000, [[{ height: 1024 }]]],
  [800, 600, []],
])('a %i by %i photo is resized with %j', async (width, height, expectedCalls) => {
  const { resize } = await choosePhoto(width, height);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('a small HEIC photo is still saved as JPEG', async () => {
  const { saveAsync } = await choosePhoto(800, 600);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a denied camera is explained', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as any);

  await pressButton('Take photo');

  expect(screen.getByText('Trotwell can’t use the camera')).toBeOnTheScreen();
});

test('a failed upload still saves the horse, and offers Retry', async () => {
  api.failWith('offline', ({ path }) => path.endsWith('/photo'));
  await choosePhoto(800, 600);

  await pressButton('Save');

  expect(await listServerRows('/horses')).toMatchObject([{ name: 'Fern', photoFileId: null }]);
  expect(await screen.findByText('Horse saved, but not the photo')).toBeOnTheScreen();
});

test('signing out clears the cached photos', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await pressButton('Save');
  clearDiskCache.mockClear();

  await signOut();

  expect(clearDiskCache).toHaveBeenCalled();
});

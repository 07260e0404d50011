import { fireEvent, screen } from '@testing-library/react-native';
import { createCrashlyticsReporter } from '../../platform/crashlyticsReporter';
import { loadCrashReporter } from '../../platform/loadCrashReporter';
import { api, launchSignedIn, user } from './support/app';
import { advanceTime } from './support/device';
import { openTab, pressButton } from './support/interactions';

const mockRecordError = jest.fn();
const mockFirebaseHandler = jest.fn();

// Like the real module, this installs a global error handler when it is first used.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    globalThis.ErrorUtils.setGlobalHandler(mockFirebaseHandler);
    return { isCrashlyticsCollectionEnabled: true };
  },
  recordError: (_crashlytics, error) => mockRecordError(error),
  async setCrashlyticsCollectionEnabled(crashlytics, isEnabled) {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  },
}));

const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  mockRecordError.mockReset();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
});

test('an unhandled rejection is reported without its message', () => {
  createCrashlyticsReporter();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(
    1,
    new RangeError('rider@example.com'),
  );

  expect(mockRecordError.mock.lastCall[0].message).toBe('RangeError');
});

test('a build without the Firebase files has no reporter', () => {
  expect(loadCrashReporter()).toBeUndefined();
});

test('an unhandled error reaches Firebase with its frames and without its message', () => {
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('rider@example.com wrote\n  at the yard'), true);

  const [error, isFatal] = mockFirebaseHandler.mock.lastCall;
  expect([error.message, isFatal]).toEqual(['TypeError', true]);
  expect(error.stack).toContain('crashReports.test');
  expect(error.stack).not.toMatch(/rider|yard/);
});

describe('in the app', () => {
  beforeEach(async () => {
    await user.createHorse();
    await launchSignedIn({ crashReporter: createCrashlyticsReporter() });
  });

  test('a 500 is reported by route and status only', async () => {
    await openTab('My Horses');
    api.failWith(500, ({ path }) => path.endsWith('/summary'));

    await pressButton(/^Juniper/);

    expect(mockRecordError.mock.calls).toEqual([
      [new Error('GET /horses/:id/summary returned 500')],
    ]);
  });

  test('having no network is not reported', async () => {
    api.failWith('offline');

    await openTab('Health');

    expect(mockRecordError).not.toHaveBeenCalled();
  });

  test('the app carries on if reporting throws', async () => {
    mockRecordError.mockImplementation(() => {
      throw new Error('Crashlytics is unavailable.');
    });
    api.failWith(500);

    await openTab('Health');

    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  });

  test('Settings turns reporting off', async () => {
    await pressButton('Settings');
    fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', false);
    await advanceTime(100);
    api.failWith(500);

    await pressButton('Export my data');

    expect(mockRecordError).not.toHaveBeenCalled();
  });
});

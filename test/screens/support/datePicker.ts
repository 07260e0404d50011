import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './interactions';
import { openAndroidPicker } from './nativeDatePicker';

/** Drives the real picker component through its native boundary. A null `date` cancels. */
export async function pickDate(label: string, date: Date | null) {
  const setAction = label === 'Time' ? 'timeSetAction' : 'dateSetAction';
  const selection = { timestamp: date?.getTime(), utcOffset: 0 };
  openAndroidPicker.mockResolvedValue({
    action: date ? setAction : 'dismissedAction',
    ...selection,
  });
  await pressButton(new RegExp(`^${label}: `));
  if (Platform.OS === 'android') return;

  if (!date) return pressButton('Close');
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker' as any), 'change', {
    nativeEvent: selection,
  });
  await pressButton('Done');
}

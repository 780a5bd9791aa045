import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The adapter reads `Platform.OS` when it is loaded.
jest.replaceProperty(Platform, 'OS', 'android');
const { deviceTimePicker } = jest.requireActual('./time-picker');

function openAndroidDialog(initialTime) {
  const pickedTime = deviceTimePicker.pickTime(initialTime);
  const [options] = DateTimePickerAndroid.open.mock.lastCall;
  return { pickedTime, options };
}

it('opens the dialog at the initial time, in UTC', () => {
  const { options } = openAndroidDialog('02:30');

  expect(options).toMatchObject({ timeZoneName: 'UTC', value: new Date('2001-01-01T02:30Z') });
});

it('resolves to the picked time with two-digit parts', async () => {
  const { pickedTime, options } = openAndroidDialog('20:30');

  options.onValueChange({}, new Date('2001-01-01T07:05Z'));

  expect(await pickedTime).toBe('07:05');
});

it('resolves to null when the dialog is dismissed', async () => {
  const { pickedTime, options } = openAndroidDialog('20:30');

  options.onDismiss();

  expect(await pickedTime).toBeNull();
});

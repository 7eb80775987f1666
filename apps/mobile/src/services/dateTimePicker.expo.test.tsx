import SystemPicker from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import '../i18n/i18n';
import { ExpoDateTimePicker } from './dateTimePicker.expo';

jest.mock('@react-native-community/datetimepicker', () => jest.fn());
jest.mock('../components/Button', () => ({ Button: jest.fn() }));
jest.mock('../components/Sheet', () => ({
  Sheet: ({ isVisible, children }) => isVisible && children,
}));

const getPickerProps = () => jest.mocked(SystemPicker).mock.lastCall[0];

/** Android's dialog has its own OK button. The sheet on iOS has ours. */
async function confirmSelection(date: Date) {
  await act(() => getPickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') jest.mocked(Button).mock.lastCall[0].onPress();
}

beforeEach(() => jest.clearAllMocks());

test('shows no picker until it is visible', async () => {
  await render(<ExpoDateTimePicker isVisible={false} mode="date" value="2026-10-16" />);

  expect(SystemPicker).not.toHaveBeenCalled();
});

test("opens on the given date in the device's time zone", async () => {
  await render(<ExpoDateTimePicker isVisible mode="date" value="2026-10-16" />);

  expect(getPickerProps().value).toEqual(new Date(2026, 9, 16));
});

test.each([
  ['date', '2026-10-16', '2026-11-02'],
  ['time', '09:30', '23:05'],
])('returns the selected %s as local text', async (mode, value, expectedValue) => {
  const onSelect = jest.fn();
  await render(<ExpoDateTimePicker isVisible mode={mode} value={value} onSelect={onSelect} />);

  await confirmSelection(new Date(2026, 10, 2, 23, 5));

  expect(onSelect.mock.calls).toEqual([[expectedValue]]);
});

test("keeps the picker's value when the parent renders again", async () => {
  const buildPicker = () => <ExpoDateTimePicker isVisible mode="time" value="09:30" />;
  const { rerender } = await render(buildPicker());
  const { value } = getPickerProps();

  await rerender(buildPicker());

  expect(getPickerProps().value).toBe(value);
});

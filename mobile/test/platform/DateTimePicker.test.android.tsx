import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '@/platform/DateTimePicker';

function createPicker(onConfirm = jest.fn()) {
  return <DateTimePicker mode="time" value="09:00" onConfirm={onConfirm} onDismiss={jest.fn()} />;
}

beforeEach(() => jest.clearAllMocks());

test('confirms the wall time that was picked', () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));

  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({}, new Date('2000-01-01T23:45Z'));

  expect(onConfirm).toHaveBeenCalledWith('23:45');
});

test('a render with new callbacks does not reset the open dialog', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

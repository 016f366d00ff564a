import { fireEvent, render, screen } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';
import { initializeTranslations } from '@/locales';
import { DateTimePicker } from '@/platform/DateTimePicker';

test('Done confirms the date that was picked', async () => {
  initializeTranslations();
  const onConfirm = jest.fn();
  render(<DateTimePicker mode="date" label="Starts" value="2027-03-02" onConfirm={onConfirm} />, {
    wrapper: Portal.Host,
  });
  const doneButton = await screen.findByRole('button', { name: 'Done' });

  const nativePicker = screen.UNSAFE_getByType('NativeDateTimePicker');
  fireEvent(nativePicker, 'valueChange', {}, new Date('2027-03-28T12:00Z'));
  fireEvent.press(doneButton);

  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});

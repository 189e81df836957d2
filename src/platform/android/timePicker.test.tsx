import { render } from '@testing-library/react-native';
import type { DatePickerProps } from 'react-native-date-picker';
import { createAndroidTimePicker } from './timePicker';

function renderTimePicker(time: string) {
  const DatePicker = jest.fn((_props: DatePickerProps) => null);
  const TimePicker = createAndroidTimePicker(() => DatePicker);
  const onConfirm = jest.fn();
  render(
    <TimePicker
      title="Start"
      confirmLabel="OK"
      cancelLabel="Cancel"
      time={time}
      languageTag="ar"
      colorScheme="dark"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return { pickerProps: DatePicker.mock.calls[0][0], onConfirm };
}

it('opens the picker at the given time in UTC', () => {
  const { pickerProps } = renderTimePicker('02:30');
  expect(pickerProps).toMatchObject({
    open: true,
    date: new Date('2001-01-01T02:30:00Z'),
    timeZoneOffsetInMinutes: 0,
  });
});

it.each(['00:00', '06:05', '23:59'])('confirms %s as HH:mm', time => {
  const { pickerProps, onConfirm } = renderTimePicker('12:00');
  pickerProps.onConfirm?.(new Date(`2001-01-01T${time}:00Z`));
  expect(onConfirm).toHaveBeenCalledWith(time);
});

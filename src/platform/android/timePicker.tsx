import { UTCDate } from '@date-fns/utc';
import { lightFormat } from 'date-fns/lightFormat';
import type { ComponentType, ReactElement } from 'react';
import type { DatePickerProps } from 'react-native-date-picker';
import type { TimePicker, TimePickerProps } from '../time';

export function createAndroidTimePicker(
  loadDatePicker: () => ComponentType<DatePickerProps>,
): TimePicker {
  return function AndroidTimePicker(props: TimePickerProps): ReactElement {
    const DatePicker = loadDatePicker();
    return (
      <DatePicker
        modal
        open
        mode="time"
        // The picker edits a date. In UTC, no daylight-saving change skips a time of day.
        date={new Date(`2001-01-01T${props.time}:00Z`)}
        timeZoneOffsetInMinutes={0}
        is24hourSource="device"
        locale={props.languageTag}
        theme={props.colorScheme}
        title={props.title}
        confirmText={props.confirmLabel}
        cancelText={props.cancelLabel}
        onConfirm={date =>
          props.onConfirm(lightFormat(new UTCDate(date), 'HH:mm'))
        }
        onCancel={props.onCancel}
      />
    );
  };
}

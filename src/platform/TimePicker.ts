import type { ComponentType } from 'react';

export interface TimePickerProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Initial time as "HH:mm". */
  time: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  /** Receives the chosen time as "HH:mm". */
  onConfirm(time: string): void;
  onCancel(): void;
}

/** A modal time picker that is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createElement, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { formatTimeOfDay, parseTimeOfDay } from '../models/reminder/time-of-day';
import type { Locale } from '../models/settings/settings';

export interface TimeWheelProps {
  time: string;
  locale: Locale;
  onChange: (time: string) => void;
}

/**
 * The system's control for an "HH:mm" time: a dialog on Android, and on iOS a view that the app
 * puts in a sheet. `pickTime` resolves to null when the dialog is dismissed.
 */
export type TimePicker =
  | { presentation: 'dialog'; pickTime(initialTime: string): Promise<string | null> }
  | { presentation: 'inline'; TimeWheel: ComponentType<TimeWheelProps> };

/** The picker edits a date. In UTC every time of day exists, unlike on a daylight-saving change. */
function buildPickerProps(time: string) {
  const { hour, minute } = parseTimeOfDay(time);
  const value = new Date(Date.UTC(2001, 0, 1, hour, minute));
  return { mode: 'time', timeZoneName: 'UTC', value } as const;
}

function formatPickedTime(date: Date): string {
  return formatTimeOfDay(date.getUTCHours(), date.getUTCMinutes());
}

function pickTime(initialTime: string): Promise<string | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...buildPickerProps(initialTime),
      is24Hour: true,
      onValueChange: (_event, date) => resolve(formatPickedTime(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

function TimeWheel({ time, locale, onChange }: TimeWheelProps) {
  return createElement(DateTimePicker, {
    ...buildPickerProps(time),
    display: 'spinner',
    locale,
    onValueChange: (_event, date) => onChange(formatPickedTime(date)),
  });
}

export const deviceTimePicker: TimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', pickTime }
    : { presentation: 'inline', TimeWheel };

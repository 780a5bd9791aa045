import { minutesInHour } from 'date-fns/constants';

/** Splits "20:30" into hour 20 and minute 30. */
export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function formatTimeOfDay(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

export function getMinuteOfDay(time: string): number {
  const { hour, minute } = parseTimeOfDay(time);
  return hour * minutesInHour + minute;
}

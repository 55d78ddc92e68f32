import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

const DAYS_PER_WEEK = 7;

function formatWithPattern(t: TFunction, date: string, pattern: string): string {
  return dayjs(date).locale(t('time.locale')).format(pattern);
}

export function countDaysSince(date: string): number {
  return Math.max(dayjs().startOf('day').diff(dayjs(date).startOf('day'), 'day'), 0);
}

export function formatDate(t: TFunction, date: string): string {
  return formatWithPattern(t, date, 'D MMMM YYYY');
}

export function formatTime(t: TFunction, date: string): string {
  return formatWithPattern(t, date, t('time.clockPattern'));
}

/** Returns "Today", "Yesterday", a weekday or a date. */
export function formatDay(t: TFunction, date: string): string {
  const dayCount = countDaysSince(date);
  if (dayCount === 0) return t('time.today');
  if (dayCount === 1) return t('time.yesterday');
  return dayCount < DAYS_PER_WEEK ? formatWithPattern(t, date, 'dddd') : formatDate(t, date);
}

/** Returns the time since `date` in its shortest form, such as "4m". */
export function formatAge(t: TFunction, date: string): string {
  const minuteCount = dayjs().diff(date, 'minute');
  const hourCount = dayjs().diff(date, 'hour');
  const dayCount = dayjs().diff(date, 'day');
  if (minuteCount < 1) return t('time.now');
  if (hourCount < 1) return t('time.minutes', { count: minuteCount });
  if (dayCount < 1) return t('time.hours', { count: hourCount });
  return dayCount < DAYS_PER_WEEK ? t('time.days', { count: dayCount }) : formatWithPattern(t, date, 'D MMM');
}

import { counted, NOUNS } from './labels';
import { daysBetween, formatDate, localDateOf, timeOf, type IsoDate, type Timestamp } from '../lib/dates';
import { type Device } from '../model/records';

/** «01.01.2027, 5 дней назад» */
export function ageText(instant: Timestamp, today: IsoDate): string {
  const date = localDateOf(instant);
  const days = daysBetween(date, today);
  if (days < 0) return formatDate(date);
  return `${formatDate(date)}, ${['сегодня', 'вчера'][days] ?? `${counted(days, NOUNS.day)} назад`}`;
}

/** Says that a backup was saved only where that is known. */
export function lastExportText({ lastExportAt, lastSavedAt }: Device, today: IsoDate): string {
  const saved = lastSavedAt && `Сохранена в папку ${ageText(lastSavedAt, today)}`;
  const shared =
    lastExportAt &&
    timeOf(lastExportAt) > timeOf(lastSavedAt) &&
    `Файл подготовлен ${ageText(lastExportAt, today)}; сохранён ли он, неизвестно`;
  return [shared, saved].filter(Boolean).join('. ') || 'Экспорта ещё не было';
}

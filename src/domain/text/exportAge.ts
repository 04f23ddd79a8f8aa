import { counted, NOUNS } from './labels';
import { daysBetween, formatDate, localDateOf } from '../lib/dates';
import type { Device, IsoDate } from '../model/records';

export function lastExportText({ lastExportAt }: Device, today: IsoDate): string {
  if (!lastExportAt) return 'Экспорта ещё не было';
  const date = localDateOf(lastExportAt);
  const days = daysBetween(date, today);
  const age = days <= 0 ? 'сегодня' : days === 1 ? 'вчера' : `${counted(days, NOUNS.day)} назад`;
  return `Последний экспорт: ${formatDate(date)}, ${age}`;
}

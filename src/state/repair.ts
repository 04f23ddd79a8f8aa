import type { Failure, Outcome } from './outcome';
import { Session } from './session';
import { type IsoDate } from '../domain/lib/dates';
import { own } from '../domain/lib/objects';
import { ageText } from '../domain/text/exportAge';
import { isBeyondCopy, type RepairMode } from '../storage/repair';
import type { CopyInfo } from '../storage/secondCopy';

const NOT_REPAIRED: Failure = {
  ok: false,
  problem: 'Не получилось: хранилище не отвечает или в нём нет места. То, что читается, можно сохранить в файл',
};

/** «от 07.11.2026, 60 дней назад» */
export const copyAgeText = ({ savedAt }: CopyInfo, today: IsoDate): string =>
  savedAt ? `от ${ageText(savedAt, today)}` : 'неизвестной давности';

/** Ends all damage, and reads the diary anew. */
export async function repairDiary(session: Session, mode: RepairMode): Promise<Outcome> {
  const seen = session.state.getState().damages;
  await session.load('everything');
  const { damages, copy } = session.state.getState();
  const givenUp = damages.filter((damage) =>
    mode === 'copy' ? isBeyondCopy(damage) : mode === 'without' && damage.group,
  );
  if (givenUp.some((damage) => !seen.includes(damage))) {
    return { ok: false, problem: 'Нашлись и другие повреждения. Посмотрите список и выберите снова' };
  }
  try {
    await session.reopenAfter((storage) => storage.repair(mode));
  } catch {
    return NOT_REPAIRED;
  }
  if (session.state.getState().damages.length > 0) return NOT_REPAIRED;

  const age = copyAgeText(copy, session.context().today);
  const restored =
    givenUp.length > 0 || !copy.isWhole
      ? `Восстановлено не всё: дубликат ${age} неполон`
      : `Данные восстановлены из дубликата ${age}`;
  const notices = { copy: restored, afresh: 'Дневник начат заново. Прежние данные отложены' };
  return { ok: true, changed: true, notice: own(notices, mode) };
}

import { NOT_SAVED, type Outcome } from './outcome';
import { Session } from './session';

/** Ends the damage, from the second copy or without it, and reads the diary anew. */
export async function repairDiary(session: Session, fromCopy: boolean): Promise<Outcome> {
  const seen = session.state.getState().damages;
  await session.load('everything');
  const lost = session.state.getState().damages.filter(({ group, inCopy }) => group && !(fromCopy && inCopy));
  if (lost.some((damage) => !seen.includes(damage))) {
    return { ok: false, problem: 'Нашлись и другие повреждения. Посмотрите список и выберите снова' };
  }
  try {
    await session.withStorage((storage) => storage.repair(fromCopy));
  } catch {
    return NOT_SAVED;
  }
  await session.reopen();
  const notice =
    lost.length > 0
      ? 'Восстановлено не всё: части данных в запасной копии нет'
      : 'Данные восстановлены из запасной копии';
  return { ok: true, changed: true, notice: fromCopy ? notice : undefined };
}

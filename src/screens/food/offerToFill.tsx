import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { isSheetOpen, openSheet } from '../../components/sheet/SheetHost';
import { fillGaps, type Gaps } from '../../domain/commands/gaps';
import { pause } from '../../domain/lib/scheduler';
import { uncapitalized } from '../../domain/lib/strings';
import { counted, NOUNS } from '../../domain/text/labels';
import { countGaps, performLong } from '../../state/perform';

/** Offers to give logged entries the values that their foods have just gained, if any entry lacks them. */
export async function offerToFill(gaps: Gaps, names: readonly string[]): Promise<void> {
  const count = await countGaps(gaps);
  // The screen that asked may be on its way out, and would take the sheet with it.
  await pause();
  if (count === 0 || isSheetOpen()) return;
  const where = counted(count, NOUNS.inEntry);
  openSheet(
    <ConfirmSheet
      harmless
      title="Заполнить пропуски в дневнике?"
      text={`Сохранено. Теперь известно то, чего не хватало в ${where}: ${names.map(uncapitalized).join(', ')}. Уже известные значения не изменятся.`}
      yes={`Заполнить в ${where}`}
      no="Не нужно"
      onYes={(onProgress) => performLong(fillGaps(gaps), onProgress)}
    />,
  );
}

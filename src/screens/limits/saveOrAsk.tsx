import { useEffect, useState } from 'react';

import { Loading } from '../../components/Loading';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { openSheet } from '../../components/sheet/SheetHost';
import type { Command } from '../../domain/commands/command';
import { affectedDaysText } from '../../domain/commands/limitsReach';
import { formatDate, type IsoDate } from '../../domain/lib/dates';
import { messageOf } from '../../domain/lib/refusal';
import { useDamaged } from '../../hooks/useDiary';
import { findAffectedDays, wouldBackdate } from '../../state/limitActions';
import { perform } from '../../state/perform';

function BackdateSheet({ command, from, onYes }: { command: Command; from: IsoDate; onYes(): Promise<boolean> }) {
  const [reach, setReach] = useState<string>();
  useEffect(() => {
    void findAffectedDays(command)
      .then(affectedDaysText, (error: unknown) => messageOf(error, 'Не удалось сосчитать дни.'))
      .then(setReach);
  }, [command]);
  const unread = useDamaged('everything') ? ' Непрочитанная часть дневника не учтена.' : '';
  const title = `Применить лимиты с\u00a0${formatDate(from)}?`;
  return reach ? (
    <ConfirmSheet title={title} text={reach + unread} yes="Применить" onYes={onYes} />
  ) : (
    <Sheet title={title}>
      <Loading />
    </Sheet>
  );
}

/** Saves limits, or asks first if their date goes back over other days. Returns whether they are saved by now. */
export async function saveOrAsk(
  command: Command,
  from: IsoDate,
  save: (command: Command) => Promise<boolean> = perform,
): Promise<boolean> {
  if (!wouldBackdate(from)) return save(command);
  openSheet(<BackdateSheet command={command} from={from} onYes={() => save(command)} />);
  return false;
}

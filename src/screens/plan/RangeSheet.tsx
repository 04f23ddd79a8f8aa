import { useState } from 'react';

import { Button } from '../../components/Buttons';
import { DateField } from '../../components/form/DateField';
import { ErrorText } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { closingSheet } from '../../components/sheet/SheetHost';
import { applyPlanToRange, rangeProblem } from '../../domain/commands/plan';
import { addDays, type IsoDate } from '../../domain/lib/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useOnce } from '../../hooks/useOnce';
import { perform } from '../../state/perform';

export function RangeSheet() {
  const today = useCurrentDate();
  const [from, setFrom] = useState<IsoDate | undefined>(today);
  const [to, setTo] = useState<IsoDate | undefined>(addDays(today, 6));
  const problem = from && to && rangeProblem(from, to);
  const apply = useOnce(async () => !!from && !!to && !problem && closingSheet(perform(applyPlanToRange(from, to))));
  return (
    <Sheet title="Применить к периоду" detail="Только к пустым дням">
      <DateField label="Первый день" value={from} onChange={setFrom} />
      <DateField label="Последний день" value={to} onChange={setTo} />
      <ErrorText>{problem}</ErrorText>
      <Button main label="Заполнить" onPress={apply} />
    </Sheet>
  );
}

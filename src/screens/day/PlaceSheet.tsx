import { useState } from 'react';

import { Button, Chip } from '../../components/Buttons';
import { SectionSwitch } from '../../components/diary/SectionSwitch';
import { DateField } from '../../components/form/DateField';
import { Sheet } from '../../components/sheet/Sheet';
import { closingSheet } from '../../components/sheet/SheetHost';
import { Wrap } from '../../components/Wrap';
import type { Place } from '../../domain/commands/entries';
import { addDays, datesFrom, nearName, type IsoDate } from '../../domain/lib/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useOnce } from '../../hooks/useOnce';

interface Props {
  /** Also the button's label. */
  title: string;
  detail: string;
  from: Place;
  onConfirm(place: Place): Promise<boolean>;
}

/** Chooses a date and a section, for moving an entry or copying a section. */
export function PlaceSheet({ title, detail, from, onConfirm }: Props) {
  const today = useCurrentDate();
  const [date, setDate] = useState<IsoDate | undefined>(from.date);
  const [sectionId, setSectionId] = useState(from.sectionId);
  const confirm = useOnce(async () => !!date && closingSheet(onConfirm({ date, sectionId })));
  return (
    <Sheet title={title} detail={detail}>
      <Wrap>
        {datesFrom(addDays(today, -1), 3).map((near) => (
          <Chip
            key={near}
            icon={near === date ? 'check' : undefined}
            text={nearName(near, today) ?? ''}
            onPress={() => setDate(near)}
          />
        ))}
      </Wrap>
      <DateField label="Дата" value={date} onChange={setDate} />
      <SectionSwitch value={sectionId} onChange={setSectionId} />
      <Button main label={title} onPress={confirm} />
    </Sheet>
  );
}

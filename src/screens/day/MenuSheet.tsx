import { SectionsSheet } from './SectionsSheet';
import { Card } from '../../components/Card';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/sheet/Sheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { deviceOf, settingsOf } from '../../domain/model/diary';
import { FOODS } from '../../domain/model/partitions';
import { lastExportText } from '../../domain/text/exportAge';
import { counted, NOUNS } from '../../domain/text/labels';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary, useFoodBase, useLoaded } from '../../hooks/useDiary';
import type { Stack } from '../routes';

export function MenuSheet({ stack, onCalendar }: { stack: Stack; onCalendar(): void }) {
  const { foods, templates } = useFoodBase();
  const autoFill = useDiary((diary) => settingsOf(diary).autoFill);
  const lastExport = lastExportText(useDiary(deviceOf), useCurrentDate());
  const base = useLoaded([FOODS]) ? `${counted(foods.size, NOUNS.food)}, ${counted(templates.size, NOUNS.meal)}` : '…';
  return (
    <Sheet title="Меню">
      <Card>
        <Row icon="restaurant" title="Продукты и блюда" detail={base} onPress={() => stack.navigate('Foods')} />
        <Row icon="tune" title="Лимиты" detail="По типам дней и дням недели" onPress={() => stack.navigate('Limits')} />
        <Row
          icon="date-range"
          title="План на неделю"
          detail={`Автозаполнение ${autoFill ? 'включено' : 'выключено'}`}
          onPress={() => stack.navigate('Plan')}
        />
        <Row icon="calendar-month" title="Календарь" detail="История по дням" onPress={onCalendar} />
      </Card>
      <Card>
        <Row
          icon="science"
          title="Нутриенты"
          detail="Что считать и показывать"
          onPress={() => stack.navigate('Nutrients')}
        />
        <Row
          icon="view-agenda"
          title="Разделы"
          detail="Приёмы пищи и их порядок"
          onPress={() => openSheet(<SectionsSheet />)}
        />
        <Row icon="import-export" title="Данные" detail={lastExport} onPress={() => stack.navigate('Data')} />
      </Card>
    </Sheet>
  );
}

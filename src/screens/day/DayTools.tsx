import { View } from 'react-native';

import type { DayProps } from './DayHeader';
import { DayTypeSheet } from './DayTypeSheet';
import { Chip, IconButton } from '../../components/Buttons';
import { openSheet } from '../../components/sheet/SheetHost';
import { Wrap } from '../../components/Wrap';
import { applyPlan } from '../../domain/commands/plan';
import { planOf } from '../../domain/nutrition/plan';
import type { DayReport } from '../../domain/nutrition/report';
import { dayText } from '../../domain/text/dayText';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary, useSections } from '../../hooks/useDiary';
import { copyText } from '../../services/clipboard';
import { perform } from '../../state/perform';
import { showError, showToast } from '../../state/toasts';

/** The day-type chip, and what can be done with the day as a whole. */
export function DayTools({ report, onGo }: Pick<DayProps, 'onGo'> & { report: DayReport }) {
  const today = useCurrentDate();
  const sections = useSections();
  const planned = useDiary((diary) => planOf(diary, report.weekday).length > 0);
  const type = DAY_TYPE_NAMES[report.dayType];

  async function copy() {
    if (await copyText(dayText(report, sections)).catch(() => false)) showToast({ text: 'День скопирован' });
    else showError('Не удалось скопировать день');
  }

  return (
    <Wrap className="items-center py-1">
      <Chip
        testID="day-type"
        icon="expand-more"
        text={type}
        label={`Тип дня: ${type}`}
        onPress={() => openSheet(<DayTypeSheet report={report} />)}
      />
      <View className="-mr-2 ml-auto flex-row">
        {report.date !== today && (
          <IconButton icon="today" label="Перейти к сегодняшнему дню" onPress={() => onGo(today)} />
        )}
        {planned && (
          <IconButton icon="playlist-add" label="Применить план" onPress={() => void perform(applyPlan(report.date))} />
        )}
        <IconButton icon="content-copy" testID="copy-day" label="Скопировать день" onPress={() => void copy()} />
      </View>
    </Wrap>
  );
}

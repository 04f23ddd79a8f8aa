import { View } from 'react-native';

import { RunningTotal } from './RunningTotal';
import type { Destination } from './useDestination';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Buttons';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary } from '../../hooks/useDiary';

/** Where the picked food goes, and how that day stands. Today needs no naming. */
export function PickerHeader({ destination }: { destination: Destination }) {
  const { date, name, report, sectionId, finish } = destination;
  const section = useDiary((diary) => diary.sections.get(sectionId)?.name);
  const isToday = date === useCurrentDate();
  return (
    <>
      <IconButton icon="arrow-back" label="Назад" leaves onPress={finish} />
      <View className="min-w-[7rem] flex-1 py-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText role="heading" aria-level={1} kind="title" numberOfLines={2} className="shrink">
            {section ?? 'Продукт для блюда'}
          </AppText>
          {name !== undefined && !isToday && (
            <AppText kind="note" className="shrink">
              {name}
            </AppText>
          )}
        </View>
        {report && <RunningTotal report={report} />}
      </View>
      <View className="ml-auto px-3 py-1">
        <Button label="Готово" onPress={finish} />
      </View>
    </>
  );
}

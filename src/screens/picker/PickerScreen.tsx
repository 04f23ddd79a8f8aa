import { useState } from 'react';
import { View } from 'react-native';

import { PickerHeader } from './PickerHeader';
import { PickerResults } from './PickerResults';
import { useDestination } from './useDestination';
import { Chip } from '../../components/Buttons';
import { SearchField } from '../../components/form/Field';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { formatDate } from '../../domain/lib/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useStack, type ScreenProps } from '../routes';

export function PickerScreen({ route, navigation }: ScreenProps<'Picker'>) {
  const { target, created } = route.params;
  const stack = useStack();
  const today = useCurrentDate();
  const [openedOn] = useState(today);
  const [query, setQuery] = useState('');
  const destination = useDestination(stack, target);
  const { date, sectionId } = destination;

  return (
    <Screen header={<PickerHeader destination={destination} />}>
      <View className="w-full max-w-reading self-center px-4 pt-1">
        <SearchField autoFocus placeholder="Например, рис 150" value={query} onChangeText={setQuery} />
        {date && openedOn !== today && date !== today && (
          <View testID="other-day" className="pt-2">
            <Note
              icon="schedule"
              tone="caution"
            >{`Записи пойдут на ${formatDate(date)}, а сегодня уже ${formatDate(today)}.`}</Note>
            <Chip
              icon="today"
              text="Записывать на сегодня"
              className="self-start"
              onPress={() => navigation.setParams({ target: { kind: 'diary', date: today, sectionId } })}
            />
          </View>
        )}
      </View>
      <PickerResults
        target={target}
        destination={destination}
        query={query}
        created={created}
        onAdded={() => setQuery('')}
      />
    </Screen>
  );
}

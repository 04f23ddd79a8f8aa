import { View } from 'react-native';

import { MacroBadges } from './Macros';
import type { Portion, Section } from '../../domain/model/records';
import { KCAL } from '../../domain/nutrition/measures';
import { figureOf } from '../../domain/nutrition/totals';
import { AppText } from '../AppText';
import { IconButton } from '../Buttons';

interface Props {
  section: Section;
  portions: readonly Portion[];
  /** The add button's testID is this, a dash and the section's id. */
  testIDPrefix: string;
  onAdd(): void;
  onMore?(): void;
}

export function SectionHeader({ section, portions, testIDPrefix, onAdd, onMore }: Props) {
  const filled = portions.length > 0;
  return (
    <View className="-mr-1 flex-row items-center">
      <View className="flex-1 gap-0.5 pl-1">
        <AppText role="heading" aria-level={2} kind="title">
          {section.name}
        </AppText>
        {filled && (
          <View accessible className="flex-row flex-wrap items-center gap-1">
            <AppText kind="label" tone="soft" className="pr-1">{`${figureOf(portions, KCAL)} ккал`}</AppText>
            <MacroBadges portions={portions} />
          </View>
        )}
      </View>
      {filled && onMore && (
        <IconButton icon="more-horiz" label={`Действия с разделом: ${section.name}`} onPress={onMore} />
      )}
      <IconButton
        disc
        icon="add"
        testID={`${testIDPrefix}-${section.id}`}
        label={`Добавить в раздел: ${section.name}`}
        onPress={onAdd}
      />
    </View>
  );
}

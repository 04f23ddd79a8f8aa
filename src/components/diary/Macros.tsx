import { Text, View } from 'react-native';

import type { Portion } from '../../domain/model/records';
import { KCAL, MACROS } from '../../domain/nutrition/measures';
import { figureOf, type MacroFigures } from '../../domain/nutrition/totals';
import { AppText, toneStyle } from '../AppText';

interface Props {
  portions: readonly Portion[];
}

/** Б/Ж/У in the macros' colours. It takes plain figures, so that equal ones are not drawn again. */
export function MacroLine({ lead, ...figures }: MacroFigures & { lead?: string }) {
  return (
    <AppText kind="note" tone="soft">
      {lead && `${lead} · `}
      {MACROS.map(({ id, letter }) => (
        <Text key={id} style={toneStyle(id)}>{`${letter}\u00a0${figures[id]}\u00a0\u00a0 `}</Text>
      ))}
    </AppText>
  );
}

const BADGES = { protein: 'bg-protein/10', fat: 'bg-fat/10', carbs: 'bg-carbs/10' };

export function MacroBadges({ portions }: Props) {
  return MACROS.map(({ id, letter }) => (
    <AppText key={id} kind="tiny" tone={id} className={`overflow-hidden rounded-field px-1.5 py-0.5 ${BADGES[id]}`}>
      {`${letter} ${figureOf(portions, id)}`}
    </AppText>
  ));
}

/** Large calories beside three macro tiles. */
export function MacroTiles({ portions }: Props) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View accessible className="grow items-center px-1">
        <AppText kind="headline">{figureOf(portions, KCAL)}</AppText>
        <AppText kind="tiny" tone="kcal">
          ккал
        </AppText>
      </View>
      {MACROS.map(({ id, name }) => (
        <View key={id} accessible className="min-w-16 grow items-center rounded-entry bg-field p-2">
          <AppText kind="strong">{figureOf(portions, id)}</AppText>
          <AppText kind="tiny" tone={id}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

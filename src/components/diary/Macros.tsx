import { memo } from 'react';
import { Text, View } from 'react-native';

import { KCAL, MACROS, type MacroId } from '../../domain/measures';
import type { Portion } from '../../domain/records';
import { figureOf } from '../../domain/totals';
import { toneStyle, Words } from '../Words';

interface Props {
  portions: readonly Portion[];
}

type Figures = Record<MacroId, string>;

/** As plain text, so that a row whose figures are the same is not drawn again. */
const figuresOf = (portions: readonly Portion[]): Figures => ({
  protein: figureOf(portions, 'protein'),
  fat: figureOf(portions, 'fat'),
  carbs: figureOf(portions, 'carbs'),
});

const Line = memo(function Line({ lead, ...figures }: Figures & { lead?: string }) {
  return (
    <Words kind="note" tone="soft">
      {lead && `${lead} · `}
      {MACROS.map(({ id, letter }) => (
        <Text key={id} style={toneStyle(id)}>{`${letter}\u00a0${figures[id]}\u00a0\u00a0 `}</Text>
      ))}
    </Words>
  );
});

/** «Б 19,5  Ж 5,1  У 108» in the macros' colours. */
export const MacroLine = ({ portions, lead }: Props & { lead?: string }) => (
  <Line lead={lead} {...figuresOf(portions)} />
);

const PILLS = { protein: 'bg-protein/10', fat: 'bg-fat/10', carbs: 'bg-carbs/10' };

export function MacroPills({ portions }: Props) {
  return MACROS.map(({ id, letter }) => (
    <Words key={id} kind="tiny" tone={id} className={`overflow-hidden rounded-field px-1.5 py-0.5 ${PILLS[id]}`}>
      {`${letter} ${figureOf(portions, id)}`}
    </Words>
  ));
}

/** Large calories beside three macro tiles. */
export function MacroTiles({ portions }: Props) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View accessible className="grow items-center px-1">
        <Words kind="headline">{figureOf(portions, KCAL)}</Words>
        <Words kind="tiny" tone="kcal">
          ккал
        </Words>
      </View>
      {MACROS.map(({ id, name }) => (
        <View key={id} accessible className="min-w-16 grow items-center rounded-entry bg-field p-2">
          <Words kind="strong">{figureOf(portions, id)}</Words>
          <Words kind="tiny" tone={id}>
            {name}
          </Words>
        </View>
      ))}
    </View>
  );
}

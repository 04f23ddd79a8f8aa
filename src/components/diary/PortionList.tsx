import { useContext, useState } from 'react';
import { Animated } from 'react-native';

import { PortionRow, type RowProps } from './PortionRow';
import type { Portion } from '../../domain/model/records';
import { useStable } from '../../hooks/useStable';
import { MOTION_MS } from '../../theme';
import { TapSubject } from '../Touchable';

/** How long the place of a swiped row stays open, so that the next swipe finds its row where it was. */
const HOLD_MS = 900;

type Listed = Portion & { id: string; order?: number };

/** Where a row stood among the rows and the earlier gaps. */
interface Gap {
  id: string;
  index: number;
  height: number;
  subject: unknown;
}

function withGaps<P extends Listed>(portions: readonly P[], gaps: readonly Gap[]): (P | Gap)[] {
  const items: (P | Gap)[] = [...portions];
  const open = gaps.filter((gap) => !portions.some(({ id }) => id === gap.id));
  for (const gap of open.sort((a, b) => a.index - b.index)) items.splice(gap.index, 0, gap);
  return items;
}

/** An order outlasts the deletion of a neighbour and recurs on other days, which so reuse the rows. */
const keyOf = ({ id, order }: Listed, all: readonly Listed[]) =>
  order !== undefined && all.find((other) => other.order === order)?.id === id ? order : `id ${id}`;

interface Props<P> extends Omit<RowProps<P>, 'portion' | 'remark' | 'onSwiped'> {
  portions: readonly P[];
  remarkOf?(portion: P): string | undefined;
}

/** Rows one under another, which close up only once the user has stopped swiping. */
export function PortionList<P extends Listed>({ portions, remarkOf, ...row }: Props<P>) {
  const subject = useContext(TapSubject);
  const [gaps, setGaps] = useState<readonly Gap[]>([]);
  const [openness] = useState(() => new Animated.Value(1));
  const items = withGaps(
    portions,
    gaps.filter((gap) => gap.subject === subject),
  );
  const holdPlace = useStable((id: string, height: number) => {
    const index = items.findIndex((item) => item.id === id);
    if (index < 0) return;
    setGaps([...gaps.filter((gap) => gap.id !== id), { id, index, height, subject }]);
    openness.setValue(1);
    Animated.timing(openness, { toValue: 0, delay: HOLD_MS, duration: MOTION_MS, useNativeDriver: false }).start(
      ({ finished }) => finished && setGaps([]),
    );
  });

  return items.map((item) =>
    'index' in item ? (
      <Animated.View key={`gap ${item.id}`} style={{ height: Animated.multiply(openness, item.height) }} />
    ) : (
      <PortionRow key={keyOf(item, portions)} portion={item} remark={remarkOf?.(item)} onSwiped={holdPlace} {...row} />
    ),
  );
}

import { View } from 'react-native';

import type { DayMark } from '../../domain/nutrition/report';

const LOOKS = {
  red: 'rotate-45 bg-red',
  green: 'rounded-full bg-green',
  hollow: 'rounded-full border border-green',
};
export type DotKind = keyof typeof LOOKS;

export const DOT_KINDS: Record<DayMark, DotKind> = {
  red: 'red',
  maxUnchecked: 'hollow',
  minUnchecked: 'hollow',
  minPending: 'green',
  kept: 'green',
  unlimited: 'green',
};

/** A day's verdict as a diamond, a disc or a circle, which differ without colour. With no kind it only keeps its place. */
export function DayDot({ kind, testID }: { kind?: DotKind; testID?: string }) {
  return <View key={kind} testID={testID} className={`h-2 w-2 ${kind ? LOOKS[kind] : ''}`} />;
}

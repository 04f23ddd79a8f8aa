import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from './AppText';
import type { Progress } from '../hooks/useProgress';
import { colors, type Color } from '../theme';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  tone: Color;
}

type ArcProps = MeterProps & { size: number; stroke: number };

const Arc = memo(function Arc({ share, tone, size, stroke }: ArcProps) {
  const circle = { cx: size / 2, cy: size / 2, r: (size - stroke) / 2, strokeWidth: stroke, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg aria-hidden width={size} height={size} style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
      <Circle {...circle} stroke={colors.raised} />
      {share > 0 && (
        <Circle {...circle} stroke={colors[tone]} strokeLinecap="round" strokeDasharray={[share * length, length]} />
      )}
    </Svg>
  );
});

export function Ring({ children, ...arc }: ArcProps & { children: ReactNode }) {
  return (
    <View className="items-center justify-center" style={{ width: arc.size, height: arc.size }}>
      <Arc {...arc} />
      {children}
    </View>
  );
}

const BAR = StyleSheet.create({
  track: { height: 4, borderRadius: 2, width: '100%', overflow: 'hidden', backgroundColor: colors.raised },
  spaced: { marginVertical: 5 },
  fill: { height: 4, borderRadius: 2 },
});

export const Bar = memo(function Bar({ share, tone, spaced }: MeterProps & { spaced?: boolean }) {
  return (
    <View cssInterop={false} style={[BAR.track, spaced && BAR.spaced]}>
      <View cssInterop={false} style={[BAR.fill, { width: `${share * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
});

export function ProgressBar({ title, percent }: Progress) {
  return (
    <View role="progressbar" aria-label={title} aria-valuenow={percent} className="gap-2 p-1">
      <AppText kind="strong">{`${title}: ${percent}%`}</AppText>
      <Bar share={percent / 100} tone="action" />
    </View>
  );
}

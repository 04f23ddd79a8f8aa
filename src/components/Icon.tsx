import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';

import { colors, type Color } from '../theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Color;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'soft' }: Props) {
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[tone]} style={{ width: size, height: size }} />
  );
});

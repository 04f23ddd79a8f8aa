import { memo } from 'react';

import { Glyph } from './elements';
import type { Color } from '../theme';
import glyphs from '../theme/glyphs.json';

/** The Material Icons that the app uses. The library's whole map is 45 kB, so a new icon is added to that file. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Color;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'soft' }: Props) {
  return (
    <Glyph size={size} tone={tone}>
      {String.fromCodePoint(glyphs[name])}
    </Glyph>
  );
});

import { memo } from 'react';
import type { TextStyle } from 'react-native';

import { TextBox } from './elements';
import { colors, type Color } from '../theme';

export { Span } from './elements';

export const toneStyle = (tone: Color): TextStyle => ({ color: colors[tone] });

/** All text. */
export const AppText = memo(TextBox);

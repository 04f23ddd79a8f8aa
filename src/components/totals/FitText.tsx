import type { Color } from '../../theme';
import { TEXT_KINDS, type TextKind } from '../../theme/type';
import { AppText } from '../AppText';

/** In ems: a tabular digit or an average letter, and a space or a sign. */
const WIDE = 0.63;
const THIN = 0.3;

function widthOf(text: string, kind: TextKind): number {
  const wide = text.replace(/[\s,./]/g, '').length;
  return (wide * WIDE + (text.length - wide) * THIN) * TEXT_KINDS[kind].size;
}

interface Props {
  /** The width that it may take, at the normal text size. */
  room: number;
  kind: TextKind;
  tone?: Color;
  children: string;
  /** Follows in small, quiet type. */
  tail?: string;
}

/** A figure that shrinks where it would wrap, since a browser has no `adjustsFontSizeToFit`. */
export function FitText({ room, kind, tone, children, tail = '' }: Props) {
  const scale = Math.min(1, room / (widthOf(children, kind) + widthOf(tail, 'note')));
  return (
    <AppText kind={kind} tone={tone} scale={scale}>
      {children}
      {!!tail && (
        <AppText kind="note" tone="hint" scale={scale}>
          {tail}
        </AppText>
      )}
    </AppText>
  );
}

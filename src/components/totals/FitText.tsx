import type { Color } from '../../theme';
import { TEXT_KINDS, type TextKind } from '../../theme/textKinds';
import { AppText } from '../AppText';

/** The font's widths in ems, rounded up. */
const emsOf = (letter: string) =>
  /[\s,]/.test(letter) ? 0.3 : letter === '1' ? 0.4 : '/гт7'.includes(letter) ? 0.5 : 0.64;

const widthOf = (text: string, kind: TextKind) =>
  [...text].reduce((ems, letter) => ems + emsOf(letter), 0) * TEXT_KINDS[kind].size;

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
    <AppText kind={kind} tone={tone} scale={scale} className="web:whitespace-nowrap">
      {children}
      {!!tail && (
        <AppText kind="note" tone="hint" scale={scale}>
          {tail}
        </AppText>
      )}
    </AppText>
  );
}

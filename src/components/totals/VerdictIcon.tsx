import { VERDICT_LOOKS } from './verdictLook';
import type { Verdict } from '../../domain/nutrition/verdict';
import { Icon } from '../Icon';

export function VerdictIcon({ verdict, size }: { verdict: Verdict; size: number }) {
  const look = VERDICT_LOOKS[verdict];
  return look && <Icon name={look.icon} tone={look.tone} size={size} />;
}

import { session } from './app';
import type { Outcome } from './outcome';
import { hideNotice, showToast, toastStore } from './toasts';
import type { Command } from '../domain/commands/command';
import { tick } from '../services/haptics';

/** Tells the user how something ended, and returns whether it succeeded. */
export function announceOutcome(outcome: Outcome, retry?: () => void): boolean {
  if (!outcome.ok) {
    const action = retry && outcome.canRetry ? { label: 'Повторить', run: retry } : undefined;
    showToast({ text: outcome.problem, isError: true, action });
    return false;
  }
  const { changed, notice, undo } = outcome;
  if (changed) tick();
  if (notice)
    showToast({ text: notice, action: undo && { label: 'Отменить', run: () => void undo().then(announceOutcome) } });
  else if (changed) hideNotice();
  return true;
}

/** Runs a command for the user. The toast comes only once the change is stored, and offers undo. */
export async function perform(command: Command, retry?: () => void): Promise<boolean> {
  const earlier = toastStore.getState().toast;
  const outcome = await session.run(command);
  const { toast } = toastStore.getState();
  // An edit that was in flight alongside this one has failed, and its message must be seen.
  if (outcome.ok && toast?.isError && toast !== earlier) return true;
  return announceOutcome(outcome, retry);
}

/** For a form that closes without waiting for the write: if that fails, what was typed is one tap away. */
export function performOrOfferRetry(command: Command): void {
  void perform(command, () => performOrOfferRetry(command));
}

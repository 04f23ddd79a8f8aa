import { session } from './app';
import type { Outcome } from './commandQueue';
import { hideNotice, showError, showToast, toastStore } from './toasts';
import type { Command } from '../domain/commands/command';
import { tick } from '../services/haptics';

/** Tells the user how something ended. Resolves to whether it succeeded. */
export function announceOutcome(outcome: Outcome, { undoable = true } = {}): boolean {
  if (!outcome.ok) {
    showError(outcome.problem);
    return false;
  }
  const undo = undoable ? outcome.undo : undefined;
  if (outcome.changed) tick();
  if (outcome.notice) showToast({ text: outcome.notice, undo: undo && (() => void undo().then(announceOutcome)) });
  else if (outcome.changed) hideNotice();
  return true;
}

/** Runs a command for the user. The toast comes only once the change is stored, and offers undo. */
export async function perform(command: Command): Promise<boolean> {
  const earlier = toastStore.getState().toast;
  const outcome = await session.run(command);
  const { toast } = toastStore.getState();
  // An edit that was in flight alongside this one has failed, and its message must be seen.
  if (outcome.ok && toast?.isError && toast !== earlier) return true;
  return announceOutcome(outcome);
}

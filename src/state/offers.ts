import { createStore } from 'zustand/vanilla';

import { session } from './app';
import { changedNutrients, correctedEntries } from '../domain/commands/corrections';
import { planFill, type Fill, type Gaps } from '../domain/commands/gaps';
import type { IsoDate } from '../domain/lib/dates';
import type { Diary } from '../domain/model/diary';
import type { Food } from '../domain/model/records';

async function wholeDiary(): Promise<Diary> {
  await session.load('everything');
  return session.state.getState().diary;
}

/** What a fill would do. */
export const previewFill = async (gaps: Gaps): Promise<Fill> => planFill(await wholeDiary(), gaps);

interface Correction {
  /** Foods as they were before their nutrients were changed. */
  olds?: readonly Food[];
  /** The entries that hold their old values, once they are counted. With none, the offer waits unseen for an undo. */
  reach?: { count: number; since?: IsoDate };
}

/** The standing offer to correct past entries. */
export const correctionStore = createStore<Correction>(() => ({}));

export function withdrawCorrection(): void {
  if (correctionStore.getState().olds) correctionStore.setState({}, true);
}

/** The foods that a save leaves to correct, with the values that their entries hold. Saves in a row make one offer. */
export function foodsToCorrect(stored: Food, saved: Food): Food[] {
  const { olds = [], reach } = correctionStore.getState();
  const unanswered = reach?.count === 0 ? [] : olds;
  const earlier = unanswered.find(({ id }) => id === stored.id);
  const old = { ...stored, per100: { ...stored.per100, ...earlier?.per100 } };
  return [...unanswered.filter((food) => food !== earlier), ...(changedNutrients(old, saved).length > 0 ? [old] : [])];
}

export async function offerCorrection(olds: readonly Food[]): Promise<void> {
  correctionStore.setState({ olds }, true);
  const diary = await wholeDiary();
  if (correctionStore.getState().olds !== olds) return;
  const entries = correctedEntries(diary, olds);
  correctionStore.setState({ reach: { count: entries.length, since: entries[0]?.date } });
}

/** After the correction, an undo, a fill or an import, any of which may change what the offer reaches. */
export function recountCorrection(): void {
  const { olds } = correctionStore.getState();
  if (olds) void offerCorrection(olds);
}

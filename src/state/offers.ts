import { createStore } from 'zustand/vanilla';

import { session } from './app';
import { correctedEntries } from '../domain/commands/corrections';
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
  /** A food as it was before its nutrients were changed. */
  old?: Food;
  /** The entries that hold its old values, once they are counted. */
  reach?: { count: number; since: IsoDate };
}

/** The standing offer to correct past entries. */
export const correctionStore = createStore<Correction>(() => ({}));

export function withdrawCorrection(): void {
  if (correctionStore.getState().old) correctionStore.setState({}, true);
}

/** A food with the values that its entries hold, so that a second save before an answer makes one offer of both. */
export function asLogged(food: Food): Food {
  const { old } = correctionStore.getState();
  return old?.id === food.id ? { ...food, per100: { ...food.per100, ...old.per100 } } : food;
}

export async function offerCorrection(old: Food): Promise<void> {
  correctionStore.setState({ old }, true);
  const diary = await wholeDiary();
  if (correctionStore.getState().old !== old) return;
  const entries = correctedEntries(diary, old);
  if (entries[0]) correctionStore.setState({ reach: { count: entries.length, since: entries[0].date } });
  else withdrawCorrection();
}

/** After an undo, a fill or an import, any of which may change what the offer reaches. */
export function recountCorrection(): void {
  const { old } = correctionStore.getState();
  if (old) void offerCorrection(old);
}

import { session } from './app';
import type { Command } from '../domain/commands/command';
import { daysAffectedBy } from '../domain/commands/limitsReach';
import type { IsoDate } from '../domain/lib/dates';
import { runInChunks } from '../domain/lib/scheduler';
import { isBackdated } from '../domain/nutrition/limitHistory';

export const wouldBackdate = (from: IsoDate): boolean =>
  isBackdated(session.state.getState().diary, from, session.context().today);

export async function findAffectedDays(command: Command): Promise<IsoDate[]> {
  await session.load('everything');
  return runInChunks(daysAffectedBy(command, session.state.getState().diary, session.context()));
}

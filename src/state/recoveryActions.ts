import { launch, session } from './app';
import { announceOutcome } from './perform';
import { repairDiary } from './repair';
import type { RepairMode } from '../storage/repair';

export const repairDamage = async (mode: RepairMode) => announceOutcome(await repairDiary(session, mode));
export const readAgain = () => launch().then(() => session.loadTheRest());
export const openAgain = () => launch();
export const openWhatIsReadable = () => launch({ evenIfNewer: true });

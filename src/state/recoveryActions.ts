import { launch, session } from './app';
import { announceOutcome } from './perform';
import { repairDiary } from './repair';

export const repairDamage = async (fromCopy: boolean) => announceOutcome(await repairDiary(session, fromCopy));
export const readAgain = () => session.reopen();
export const openAgain = () => launch();

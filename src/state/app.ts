import { Session } from './session';
import { localDateOf } from '../domain/lib/dates';
import { newId } from '../services/ids';
import { claimStores, stores } from '../services/stores';

/** The app's one diary, on this device's storage and clock. */
export const session = new Session(stores, () => {
  const now = new Date();
  return { now: now.toISOString(), today: localDateOf(now), newId };
});

/** Takes the diary for this window and opens it. */
export async function launch(options?: { evenIfNewer: boolean }): Promise<void> {
  session.setElsewhere(false);
  // A store that cannot be claimed cannot be read either, which opening reports as damage.
  await claimStores(() => session.setElsewhere(true)).catch(() => undefined);
  await session.open(options);
}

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
export async function launch(): Promise<void> {
  try {
    await claimStores(() => session.yieldToOtherTab());
  } catch {
    return session.state.setState({ phase: 'unreadable' });
  }
  await session.open();
}

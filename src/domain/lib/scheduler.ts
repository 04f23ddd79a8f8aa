/** Long work that can be paused: it yields how far it has come, from 0 to 1. */
export type Work<T> = Generator<number, T, void>;

const SLICE_MS = 8;

/** Returns a function to await inside long loops. It lets input and painting through every few milliseconds. */
export function createYielder(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await new Promise((resume) => setTimeout(resume, 0));
    since = performance.now();
  };
}

export type OnProgress = (fraction: number) => void;

export async function runInChunks<T>(work: Work<T>, onProgress?: OnProgress): Promise<T> {
  const yieldIfDue = createYielder();
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await yieldIfDue();
  }
}

/** How many records to handle between two chances to pause. */
export const BATCH = 200;

export function* forEach<T>(items: readonly T[], visit: (item: T) => void): Work<void> {
  for (let start = 0; start < items.length; start += BATCH) {
    items.slice(start, start + BATCH).forEach(visit);
    yield start / items.length;
  }
}

/** Maps a step's own progress onto its share of the whole. */
export const progressBetween =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  (fraction) =>
    onProgress?.(from + fraction * (to - from));

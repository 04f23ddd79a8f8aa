/** Long work that can be paused: it yields how far it has come, from 0 to 1. */
export type Work<T> = Generator<number, T, void>;

const SLICE_MS = 8;

/** Long enough for a tap's result, or the next letter, to come first. */
const AFTER_INPUT_MS = 150;

let isInForeground = true;
let lastInputAt = -Infinity;
const sleepers = new Set<() => void>();

/** Android stops timers while the app is away, so nothing may then wait on one. */
export function setForeground(value: boolean): void {
  isInForeground = value;
  if (!value) sleepers.forEach((wake) => wake());
}

/** Waits while the app is in the foreground. Away from it there is no input to make way for. */
export function pause(ms = 0): Promise<void> {
  if (!isInForeground) return Promise.resolve();
  return new Promise((resolve) => {
    const wake = () => {
      sleepers.delete(wake);
      resolve();
    };
    sleepers.add(wake);
    setTimeout(wake, ms);
  });
}

export function noteInput(): void {
  lastInputAt = performance.now();
}

/** For work that nobody is waiting for: resolves once the user has paused. */
export async function untilIdle(): Promise<void> {
  while (isInForeground && performance.now() - lastInputAt < AFTER_INPUT_MS) await pause(AFTER_INPUT_MS / 3);
}

/** Returns a function to await inside long loops. It lets input and painting through every few milliseconds. */
export function createYielder(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await pause();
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

export function runToEnd<T>(work: Work<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** The same, for work that nobody is waiting for. It stands still while the user is tapping or typing. */
export async function runInBackground(work: Work<unknown>): Promise<void> {
  const yieldIfDue = createYielder();
  do {
    await yieldIfDue();
    await untilIdle();
  } while (!work.next().done);
}

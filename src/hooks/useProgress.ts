import { useRef, useState } from 'react';

import type { OnProgress } from '../domain/lib/scheduler';

export interface Progress {
  title: string;
  percent: number;
}

/** Runs one long task at a time, and shows its progress from its first report on. */
export function useProgress() {
  const [progress, setProgress] = useState<Progress>();
  const current = useRef<Progress>(undefined);

  async function track<T>(title: string, task: (onProgress: OnProgress) => Promise<T>): Promise<T | undefined> {
    if (current.current && current.current.percent >= 0) return undefined;
    current.current = { title, percent: -1 };
    try {
      return await task((fraction) => {
        const percent = Math.floor(fraction * 50) * 2;
        if (percent !== current.current?.percent) setProgress((current.current = { title, percent }));
      });
    } finally {
      setProgress((current.current = undefined));
    }
  }
  return { progress, track };
}

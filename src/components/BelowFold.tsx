import { memo, type ReactNode } from 'react';

/** While `waits` is set, it keeps what it last drew, or draws nothing if it is new. */
export const BelowFold = memo(
  function BelowFold({ waits, children }: { waits: boolean; children: ReactNode }) {
    return waits ? null : children;
  },
  (_, next) => next.waits,
);

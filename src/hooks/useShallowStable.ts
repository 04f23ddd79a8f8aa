import { useShallow } from 'zustand/react/shallow';

/** The same array as last time, for as long as its members are the same. */
export const useShallowStable = <T>(value: T): T => useShallow((next: T) => next)(value);

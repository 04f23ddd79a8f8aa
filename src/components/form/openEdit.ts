import { create } from 'zustand';

/** `saved` also where it is still being stored; `invalid` where the field holds no amount, and now says so. */
export type Settled = 'nothing' | 'saved' | 'invalid';

interface OpenEdit {
  settle(): Settled;
  isTyped: boolean;
}

const useOpenEdit = create<{ edit?: OpenEdit }>(() => ({}));

/** Until the returned function is called, any tap settles this amount, which is being edited in place, first. */
export function holdOpenEdit(edit: OpenEdit): () => void {
  useOpenEdit.setState({ edit });
  return () => {
    if (useOpenEdit.getState().edit === edit) useOpenEdit.setState({ edit: undefined });
  };
}

/** On a phone a field learns that it lost focus only after the tap has acted, too late for that action to see. */
export const settleOpenEdit = (): Settled => useOpenEdit.getState().edit?.settle() ?? 'nothing';

export const useHasTypedEdit = (): boolean => useOpenEdit(({ edit }) => edit?.isTyped ?? false);

/** Saves the amount that is being edited in place, and says whether there was something to save. */
type Save = () => boolean;

let save: Save | undefined;

/** Until the returned function is called, any tap saves this edit first. */
export function holdOpenEdit(saveIt: Save): () => void {
  save = saveIt;
  return () => {
    if (save === saveIt) save = undefined;
  };
}

/** On a phone a field learns that it lost focus only after the tap has acted, too late for that action to see. */
export const saveOpenEdit = (): boolean => save?.() ?? false;

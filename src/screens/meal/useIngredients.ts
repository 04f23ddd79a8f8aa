import { useState } from 'react';

import type { Diary } from '../../domain/model/diary';
import type { Complete, Ingredient } from '../../domain/model/records';
import { newId } from '../../services/ids';
import { showUndoable } from '../../state/toasts';

type IngredientRow = Ingredient & { id: string; isPicked?: boolean };

/** A meal's ingredients while it is being edited. They follow `stored` until changed, and each new `picked` joins them. */
export function useIngredients(stored: readonly Ingredient[], picked: Ingredient | undefined, foods: Diary['foods']) {
  const [edited, setEdited] = useState<readonly IngredientRow[]>();
  const [taken, setTaken] = useState(picked);
  const all = edited ?? stored.map((item, index): IngredientRow => ({ ...item, id: String(index) }));
  if (picked && picked !== taken) {
    setTaken(picked);
    setEdited([...all, { ...picked, id: newId(), isPicked: true }]);
  }
  // Undoing the copy of a reference food takes its ingredient with it.
  const rows = all.filter((row) => !row.isPicked || foods.has(row.foodId));

  return {
    rows,
    items: rows.map(({ foodId, grams }): Complete<Ingredient> => ({ foodId, grams })),
    setGrams: (id: string, grams: number) =>
      setEdited((now = all) => now.map((row) => (row.id === id ? { ...row, grams } : row))),
    remove(id: string, name: string) {
      const at = all.findIndex((row) => row.id === id);
      setEdited(all.filter((row) => row.id !== id));
      showUndoable(`Убрано из блюда: ${name}`, () =>
        setEdited((now = []) => [...now.slice(0, at), ...all.slice(at, at + 1), ...now.slice(at)]),
      );
    },
  };
}

import { useState } from 'react';

import type { Complete, Ingredient } from '../../domain/model/records';
import { newId } from '../../services/ids';

const withId = (item: Ingredient) => ({ ...item, id: newId() });

/** A meal's ingredients while it is being edited. Each new `picked` from the picker joins them. */
export function useIngredients(initial: readonly Ingredient[], picked: Ingredient | undefined) {
  const [rows, setRows] = useState(() => initial.map(withId));
  const [taken, setTaken] = useState(picked);
  if (picked && picked !== taken) {
    setTaken(picked);
    setRows([...rows, withId(picked)]);
  }
  return {
    rows,
    items: rows.map(({ foodId, grams }): Complete<Ingredient> => ({ foodId, grams })),
    setGrams: (id: string, grams: number) =>
      setRows((old) => old.map((row) => (row.id === id ? { ...row, grams } : row))),
    remove: (id: string) => setRows((old) => old.filter((row) => row.id !== id)),
  };
}

import type { Destination } from './useDestination';
import { closeSheet } from '../../components/sheet/SheetHost';
import type { Complete, Food, Portion } from '../../domain/model/records';
import { useOnce } from '../../hooks/useOnce';

/** Adds what a sheet holds, once, and leaves the picker at once. If the write fails, its toast offers a retry. */
export function useConfirm(destination: Destination, sectionId: string, copy?: Complete<Food>) {
  return useOnce(async (portions: readonly Portion[]) => {
    if (portions.length === 0) return false;
    closeSheet();
    destination.add(portions, sectionId, copy);
    destination.finish();
    return true;
  });
}

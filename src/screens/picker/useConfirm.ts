import type { Destination } from './useDestination';
import { shieldFromSecondTap } from '../../components/DoubleTapShield';
import { closeSheet } from '../../components/sheet/SheetHost';
import type { Portion } from '../../domain/model/records';
import { useHeldDate } from '../../hooks/useCurrentDate';
import { useOnce } from '../../hooks/useOnce';

/** Adds what a sheet holds, once, and leaves the picker at once. If the write fails, its toast offers a retry. */
export function useConfirm(destination: Destination, sectionId: string, read: () => Portion | undefined) {
  useHeldDate();
  return useOnce(async () => {
    const portion = read();
    if (!portion) return false;
    shieldFromSecondTap();
    closeSheet();
    destination.finish(portion);
    destination.add(portion, sectionId);
    return true;
  });
}

import type { Destination } from './useDestination';
import { shieldFromSecondTap } from '../../components/DoubleTapShield';
import { closeSheet } from '../../components/SheetHost';
import type { Portion } from '../../domain/records';
import { useOnce } from '../../hooks/useOnce';
import { useHeldToday } from '../../hooks/useToday';

/** Adds what a sheet holds, once, and leaves the picker. If the write fails, the sheet stays as it was. */
export function useConfirm(destination: Destination, sectionId: string, read: () => Portion | undefined) {
  useHeldToday();
  return useOnce(async () => {
    const portion = read();
    if (!portion) return false;
    shieldFromSecondTap();
    if (!(await destination.add(portion, sectionId))) return false;
    closeSheet();
    destination.finish(portion);
    return true;
  });
}

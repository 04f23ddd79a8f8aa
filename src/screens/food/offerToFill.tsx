import { FillSheet } from './FillSheet';
import { isSheetOpen, openSheet } from '../../components/sheet/SheetHost';
import { leftText, type Gaps } from '../../domain/commands/gaps';
import { pause } from '../../domain/lib/scheduler';
import { previewFill } from '../../state/offers';
import { showToast, toastStore } from '../../state/toasts';

/**
 * After a change, offers to give logged entries the values that their foods have just gained. If none can take them,
 * the change's message says which still lack them.
 */
export async function offerToFill(gaps: Gaps): Promise<void> {
  const { toast } = toastStore.getState();
  const fill = await previewFill(gaps);
  // The screen that asked may be on its way out, and would take the sheet with it.
  await pause();
  const left = leftText(fill);
  if (isSheetOpen()) return;
  if (fill.entries.length > 0) openSheet(<FillSheet gaps={gaps} preview={fill} />);
  else if (left && toast && toast === toastStore.getState().toast)
    showToast({ ...toast, text: `${toast.text}. ${left}` });
}

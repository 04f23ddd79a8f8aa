import { Fragment, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { create } from 'zustand';

import { hideNotice } from '../../state/toasts';

const useOpenSheet = create<{ sheet?: ReactNode; serial: number }>(() => ({ serial: 0 }));

/** Shows a sheet in place of any other. The sheet keeps its own state, and reads the diary by itself. */
export function openSheet(sheet: ReactNode): void {
  hideNotice();
  // A sheet learns of the keyboard only from later events, so one that is up already would cover it.
  Keyboard.dismiss();
  useOpenSheet.setState(({ serial }) => ({ sheet, serial: serial + 1 }));
}

export const closeSheet = (): void => useOpenSheet.setState({ sheet: undefined });

export const isSheetOpen = (): boolean => !!useOpenSheet.getState().sheet;
export const useIsSheetOpen = (): boolean => useOpenSheet(({ sheet }) => !!sheet);

/** Closes the sheet if its action succeeded; otherwise what was entered stays. */
export async function closingSheet(action: Promise<boolean>): Promise<boolean> {
  const { serial } = useOpenSheet.getState();
  const succeeded = await action;
  if (succeeded && useOpenSheet.getState().serial === serial) closeSheet();
  return succeeded;
}

const OUT_OF_REACH = Platform.OS === 'web' ? { inert: true } : { 'aria-hidden': true };

export function SheetHost({ children }: { children: ReactNode }) {
  const { sheet, serial } = useOpenSheet();
  return (
    <>
      <View collapsable={false} className="flex-1" {...(sheet ? OUT_OF_REACH : undefined)}>
        {children}
      </View>
      <Fragment key={serial}>{sheet}</Fragment>
    </>
  );
}

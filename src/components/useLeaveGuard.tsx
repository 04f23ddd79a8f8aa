import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { openSheet } from './SheetHost';

/** Asks before unsaved input is left behind. The returned function leaves without asking, once it is saved. */
export function useLeaveGuard(dirty: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    const leave = async () => {
      navigation.dispatch(data.action);
      return true;
    };
    if (saved.current) return void leave();
    openSheet(
      <ConfirmSheet
        title="Выйти без сохранения?"
        text="Введённое на этом экране не сохранится."
        yes="Выйти без сохранения"
        no="Остаться"
        onYes={leave}
      />,
    );
  });

  return (go = () => navigation.goBack()) => {
    saved.current = true;
    go();
  };
}

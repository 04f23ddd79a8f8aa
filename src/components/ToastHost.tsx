import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Manager } from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { IconButton } from './Buttons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { speak } from '../services/speech';
import { hideToast, toastStore, type Toast } from '../state/toasts';

const SHOWN_MS = 7000;

/** Speaks a toast and takes it down in time. One that offers a retry waits for an answer. */
function useTimeout(toast: Toast | undefined): void {
  useEffect(() => {
    if (!toast) return;
    speak(toast.text);
    if (toast.isError && toast.action) return;
    let timer = setTimeout(hideToast, SHOWN_MS);
    // Android has a setting for people who need longer to act.
    if (Platform.OS === 'android') {
      void Promise.resolve(AccessibilityInfo.getRecommendedTimeoutMillis(SHOWN_MS)).then((ms) => {
        if (!(ms > SHOWN_MS) || toastStore.getState().toast !== toast) return;
        clearTimeout(timer);
        timer = setTimeout(hideToast, ms);
      });
    }
    return () => clearTimeout(timer);
  }, [toast]);
}

/** An error stands at the top, clear of the button that caused it. */
function ToastView() {
  const { toast } = useStore(toastStore);
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  useTimeout(toast);
  if (!toast) return null;

  const { text, isError, action } = toast;
  return (
    <View
      role="region"
      aria-label="Уведомление"
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={isError ? { top: top + 60 } : { bottom: bottom + keyboard + 12 }}
    >
      <View
        testID="toast"
        className="w-full max-w-form flex-row flex-wrap items-center justify-end rounded-entry border border-line bg-raised pl-3"
      >
        <Icon name={isError ? 'error-outline' : 'check'} size={18} tone={isError ? 'caution' : 'ink'} />
        <AppText className="min-w-[8rem] flex-1 p-2">{text}</AppText>
        {action && (
          <Touchable
            label={action.label}
            keepsKeyboard
            className="justify-center px-2"
            onPress={() => {
              hideToast();
              action.run();
            }}
          >
            <AppText kind="strong" tone="action">
              {action.label}
            </AppText>
          </Touchable>
        )}
        <IconButton icon="close" label="Скрыть уведомление" keepsKeyboard onPress={hideToast} />
      </View>
    </View>
  );
}

/** Keeps the toast above every screen and sheet. The library's own toast cannot hold a button that works. */
export function ToastHost() {
  useEffect(() => {
    const layer = new Manager(<ToastView />);
    return () => layer.destroy();
  }, []);
  return null;
}

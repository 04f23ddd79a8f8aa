import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { useEffect, type ContextType, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, TextInput, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closeSheet } from './SheetHost';
import { MOTION_MS } from '../../theme';
import { IconButton } from '../Buttons';
import { InputKind } from '../form/Input';
import { Title, type TitleProps } from '../Title';

// The library's input throws on blur in a browser, where there is no keyboard to avoid.
const SHEET_INPUT = {
  Kind: Platform.OS === 'web' ? TextInput : cssInterop(BottomSheetTextInput, { className: 'style' }),
} as ContextType<typeof InputKind>;

// The library's own background and handle carry English labels.
const Background = ({ style }: Pick<ViewProps, 'style'>) => (
  <View pointerEvents="none" style={style} className="rounded-t-card border border-b-0 border-hair bg-sheet" />
);
const Handle = () => <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />;

/** Android's Back, and Escape in a browser. */
function onBackKey(action: () => void): () => void {
  if (Platform.OS === 'web') {
    const listener = (event: KeyboardEvent) => event.key === 'Escape' && action();
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    action();
    return true;
  });
  return () => subscription.remove();
}

interface Props extends TitleProps {
  /** Something is typed, so a stray tap or drag does not close the sheet. */
  holdOpen?: boolean;
  children: ReactNode;
}

export function Sheet({ title, detail, holdOpen, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => onBackKey(closeSheet), []);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={closeSheet} className="absolute inset-0">
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-well/70"
        onPress={holdOpen ? Keyboard.dismiss : closeSheet}
      />
      <View pointerEvents="box-none" className="w-full max-w-form flex-1 self-center">
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={top + 16}
          enablePanDownToClose={!holdOpen}
          enableContentPanningGesture={Platform.OS !== 'web'}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          android_keyboardInputMode="adjustPan"
          animationConfigs={useBottomSheetTimingConfigs({ duration: MOTION_MS })}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={closeSheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="flex-row items-center pl-5 pr-1">
              <Title title={title} detail={detail} />
              <IconButton icon="close" label="Закрыть" onPress={closeSheet} />
            </View>
            <View className="gap-2 px-4 pt-1" style={{ paddingBottom: bottom + 16 }}>
              <InputKind value={SHEET_INPUT}>{children}</InputKind>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

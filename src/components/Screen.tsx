import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Buttons';
import { closeSheet } from './sheet/SheetHost';
import { Title, type TitleProps } from './Title';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';

/** The full window, clear of the status bar and notches. */
export function Page({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-canvas" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}

const closeSheetOnLeaving = () => closeSheet;

/** A screen of the stack, under its header. */
export function Screen({ header, children }: { header: ReactNode; children: ReactNode }) {
  useFocusEffect(closeSheetOnLeaving);
  return (
    <Page>
      <View className="min-h-16 w-full max-w-reading flex-row flex-wrap content-center items-center self-center p-1">
        {header}
      </View>
      {children}
    </Page>
  );
}

interface HeaderProps extends TitleProps {
  /** The screen's action. It stands here so that the keyboard never covers it. */
  children?: ReactNode;
  onBack?(): void;
}

export function Header({ title, detail, children, onBack }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <>
      <IconButton icon="arrow-back" label="Назад" onPress={onBack ?? (() => navigation.goBack())} />
      <Title title={title} detail={detail} lines={2} />
      {children && <View className="ml-auto px-3 py-1">{children}</View>}
    </>
  );
}

/** Room for the toast, so that it never covers the last row for good. */
const TOAST_ROOM = 88;

/** What a scrolling list must leave free at its end. iOS makes room for the keyboard by itself. */
export function useBottomRoom(): number {
  const keyboard = useKeyboardHeight();
  return useSafeAreaInsets().bottom + TOAST_ROOM + (Platform.OS === 'android' ? keyboard : 0);
}

const WIDTHS = { form: 'max-w-form', reading: 'max-w-reading', full: '' };

export function Body({ children, width = 'form' }: { children: ReactNode; width?: keyof typeof WIDTHS }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingBottom: useBottomRoom() }}
    >
      <View className={`w-full gap-3 self-center px-4 ${WIDTHS[width]}`}>{children}</View>
    </ScrollView>
  );
}

import type { ReactNode } from 'react';
import { ActivityIndicator, View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, type Color } from '../theme';

export function Card({ className = '', ...rest }: ViewProps) {
  return <View className={`overflow-hidden rounded-card border border-hair bg-card ${className}`} {...rest} />;
}

export interface TitleProps {
  title: string;
  detail?: string;
}

/** A screen's or a sheet's name, over an optional line of detail. */
export function Title({ title, detail, lines }: TitleProps & { lines?: number }) {
  return (
    <View className="min-w-[7rem] flex-1 py-1.5">
      <AppText role="heading" kind="title" numberOfLines={lines}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText kind="note" tone="soft">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function Heading({ children }: { children: string }) {
  return (
    <AppText role="heading" aria-level={2} kind="strong" tone="soft" className="mt-2 px-1">
      {children}
    </AppText>
  );
}

/** Things side by side that move to the next line when they do not fit. */
export function Wrap({ className = '', ...rest }: ViewProps) {
  return <View className={`flex-row flex-wrap gap-x-2 ${className}`} {...rest} />;
}

interface NoteProps extends Pick<ViewProps, 'testID' | 'role'> {
  icon?: IconName;
  tone?: Color;
  children: string;
}

/** One line of explanation or warning. */
export function Note({ icon = 'info-outline', tone = 'soft', children, ...rest }: NoteProps) {
  return (
    <View className="flex-row gap-2" {...rest}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText kind="note" tone={tone} className="flex-1">
        {children}
      </AppText>
    </View>
  );
}

export function ErrorText({ children, testID }: { children?: string; testID?: string }) {
  if (!children) return null;
  return (
    <Note role="alert" icon="error-outline" tone="caution" testID={testID}>
      {children}
    </Note>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyProps) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-field">
        <Icon name={icon} size={26} />
      </View>
      <AppText kind="title" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText tone="soft" className="max-w-full text-center">
        {text}
      </AppText>
      {children}
    </View>
  );
}

export function Loading() {
  return <ActivityIndicator aria-label="Загрузка" color={colors.soft} className="py-10" />;
}

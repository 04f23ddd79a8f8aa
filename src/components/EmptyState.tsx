import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyProps {
  icon: IconName;
  title: string;
  text: string;
  /** It is all that its screen holds, so its title is the screen's heading. */
  isPage?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, isPage, children }: EmptyProps) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-field">
        <Icon name={icon} size={26} />
      </View>
      <AppText {...(isPage && { role: 'heading', 'aria-level': 1 })} kind="title" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText tone="soft" className="max-w-full text-center">
        {text}
      </AppText>
      {children}
    </View>
  );
}

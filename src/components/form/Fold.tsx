import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  /** It opens by itself when it comes to hold a value, and stays open when that is erased. */
  filled: boolean;
  /** It holds a message, and so cannot be closed. */
  invalid: boolean;
  children: ReactNode;
}

/** A part of a form that stays out of the way until it is wanted. */
export function Fold({ title, filled, invalid, children }: Props) {
  const [state, setState] = useState({ open: filled, filled });
  const open = state.open || invalid || (filled && !state.filled);
  if (open !== state.open || filled !== state.filled) setState({ open, filled });
  return (
    <View className="border-t border-hair">
      <Touchable
        label={title}
        aria-expanded={open}
        className="flex-row items-center gap-2 px-1 py-4"
        onPress={() => setState({ open: !open, filled })}
      >
        <AppText kind="strong" className="flex-1">
          {title}
        </AppText>
        <Icon name={open ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {open && <View className="gap-3 pb-5">{children}</View>}
    </View>
  );
}

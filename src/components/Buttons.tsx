import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Plain = Omit<TouchableProps, 'children'>;

interface ButtonProps extends Plain {
  icon?: IconName;
  /** The screen's one main action is a white pill. */
  main?: boolean;
}

export function Button({ label, icon, main, className = '', ...rest }: ButtonProps) {
  const tone = main ? 'onAction' : 'ink';
  return (
    <Touchable
      label={label}
      className={`flex-row items-center justify-center gap-2 rounded-full px-4 py-2 ${main ? 'bg-action' : 'bg-field'} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText kind="strong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ icon, disc, ...rest }: Plain & { icon: IconName; disc?: boolean }) {
  return (
    <Touchable className="w-12 items-center justify-center" {...rest}>
      {disc ? (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-field">
          <Icon name={icon} tone="ink" />
        </View>
      ) : (
        <Icon name={icon} />
      )}
    </Touchable>
  );
}

interface ChipProps extends Omit<Plain, 'label'> {
  text: string;
  label?: string;
  icon?: IconName;
  lines?: number;
}

/** A small pill inside a full-size target. */
export function Chip({ text, label, icon, lines, className = '', ...rest }: ChipProps) {
  return (
    <Touchable
      label={label ?? text}
      className={`min-w-12 max-w-full shrink justify-center py-1 ${className}`}
      {...rest}
    >
      <View className="flex-row items-center gap-1.5 rounded-card border border-line px-3 py-2">
        {icon && <Icon name={icon} size={16} />}
        <AppText kind="label" numberOfLines={lines} className="shrink">
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

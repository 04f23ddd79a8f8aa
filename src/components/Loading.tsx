import { ActivityIndicator } from 'react-native';

import { colors } from '../theme';

export function Loading() {
  return <ActivityIndicator aria-label="Загрузка" color={colors.soft} className="py-10" />;
}

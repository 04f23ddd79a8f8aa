import material from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';

import colors from './colors.json';

export { colors };
export type Color = keyof typeof colors;

/** The icons' font is among them, or icons would be blank on the first frame. */
export const FONTS = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, Onest_700Bold, material };

export const MOTION_MS = 200;

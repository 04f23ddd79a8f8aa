import { useEffect } from 'react';
import { Platform } from 'react-native';

import { speak } from '../services/speech';

/** Has a phone's screen reader say a text when it appears. In a browser the `alert` role does that. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web') speak(text);
  }, [text]);
}

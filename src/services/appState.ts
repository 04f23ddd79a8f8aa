import { AppState } from 'react-native';

/** Calls back when the app comes to the foreground, and when it leaves. Returns what stops that. */
export function watchForeground(onChange: (isInForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}

import { AppState } from 'react-native';

/** Calls back when the app comes to the foreground, and when it is away. Returns what stops that. */
export function watchForeground(onChange: (isInForeground: boolean) => void): () => void {
  if (AppState.currentState === 'background') onChange(false);
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}

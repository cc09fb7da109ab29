import { AppState } from 'react-native';

/** Whether the phone is locked or in another app. On Android, a system dialog counts too. */
export function isAway(): boolean {
  return AppState.currentState === 'background';
}

export function onAwayChange(listener: (isAway: boolean) => void): () => void {
  const watch = AppState.addEventListener('change', (state) => listener(state === 'background'));
  return () => watch.remove();
}

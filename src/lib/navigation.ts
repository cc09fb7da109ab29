import { router } from 'expo-router';

/** A screen that was opened by its link has none behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

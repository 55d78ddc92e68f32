import { router } from 'expo-router';

/** Goes back, or to the start screen when the app was opened directly on this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

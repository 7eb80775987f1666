import { router } from 'expo-router';

/** A screen that a link or a notification opened has no history, and returns to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

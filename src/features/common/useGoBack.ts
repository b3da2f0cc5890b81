import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen, for the Routes list when nothing lies below it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canDismiss() ? router.dismiss() : router.replace('/'));
}

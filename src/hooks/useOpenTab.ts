import { useRouter } from 'expo-router';

/** Closes every stacked screen and shows the tab at `path`. */
export function useOpenTab(): (path: string) => void {
  const router = useRouter();
  return (path) => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  };
}

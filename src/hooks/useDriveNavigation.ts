import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Opens Drive directly above the tabs, so that leaving it never returns to a stale screen. */
export function useOpenDrive(): () => void {
  const router = useRouter();
  return () => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/drive');
  };
}

/** Opens Route Preview and Drive when they start, on the phone or on the car display. */
export function useDriveNavigation(): void {
  const { drive, routePreview, settings } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const openDrive = useOpenDrive();

  const showScreen = useEffectEvent((path: '/drive' | '/route-preview') => {
    if (pathname === path || !settings.store.getState().hasCompletedOnboarding) return;
    if (path === '/drive') openDrive();
    else router.push(path);
  });

  useEffect(
    () =>
      drive.store.subscribe((session, previous) => {
        if (session.startCount !== previous.startCount) showScreen('/drive');
      }),
    [drive],
  );

  useEffect(() => {
    // The car can choose a destination before any phone screen is mounted.
    if (routePreview.store.getState().destination) showScreen('/route-preview');
    return routePreview.store.subscribe(({ destination }, previous) => {
      if (destination && destination !== previous.destination) showScreen('/route-preview');
    });
  }, [routePreview]);
}

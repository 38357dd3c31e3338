import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { PermissionName, PermissionState } from '../types/permissions';
import { useAndroidBack } from './useAndroidBack';

/** Each page explains its permissions before it requests them, in this order. */
export const WELCOME_PERMISSIONS: PermissionName[] = ['camera', 'microphone', 'location'];
export const BACKGROUND_PERMISSIONS: PermissionName[] = [
  'backgroundLocation',
  'notifications',
  'photos',
];

type Page = 'welcome' | 'background' | 'viewfinder';

interface Onboarding {
  step: Page | 'cameraBlocker';
  isRequesting: boolean;
  /** Requests the permissions of the page that have no answer yet, then moves on. */
  requestAndAdvance: () => Promise<void>;
  /** Moves on without requesting anything. */
  skipPage: () => void;
  skipCamera: () => void;
  finishOnboarding: (path: '/' | '/library') => void;
}

/** The systems offer "Always" only to an app that has the foreground location. */
export function canRequestPermission(name: PermissionName, statuses: PermissionState): boolean {
  return name !== 'backgroundLocation' || statuses.location === 'granted';
}

export function useOnboarding(): Onboarding {
  const { permissions, settings } = useServices();
  const router = useRouter();
  const hasCamera = useStore(permissions.store, (state) => state.camera === 'granted');
  const [page, setPage] = useState<Page>('welcome');
  const [hasSkippedCamera, setHasSkippedCamera] = useState(false);
  const [isRequesting, setIsRequesting] = useState(false);
  const isBlocked = page !== 'welcome' && !hasCamera && !hasSkippedCamera;
  const goToPreviousPage = (): void => setPage(page === 'viewfinder' ? 'background' : 'welcome');
  useAndroidBack(page === 'welcome' ? null : goToPreviousPage);

  function finishOnboarding(path: '/' | '/library'): void {
    void settings.updateSettings({ hasCompletedOnboarding: true });
    router.replace(path);
  }

  function advancePage(): void {
    if (page === 'welcome') setPage('background');
    else if (page === 'background' && hasCamera) setPage('viewfinder');
    else finishOnboarding('/');
  }

  async function requestAndAdvance(): Promise<void> {
    setIsRequesting(true);
    for (const name of page === 'welcome' ? WELCOME_PERMISSIONS : BACKGROUND_PERMISSIONS) {
      const statuses = permissions.store.getState();
      if (statuses[name] === 'undetermined' && canRequestPermission(name, statuses)) {
        await permissions.requestPermission(name);
      }
    }
    setIsRequesting(false);
    advancePage();
  }

  return {
    step: isBlocked ? 'cameraBlocker' : page,
    isRequesting,
    requestAndAdvance,
    skipPage: advancePage,
    skipCamera: () => setHasSkippedCamera(true),
    finishOnboarding,
  };
}

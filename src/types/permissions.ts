import type { ReadableStore } from './store';

export const PERMISSION_NAMES = [
  'camera',
  'microphone',
  'location',
  'backgroundLocation',
  'notifications',
  'photos',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `denied` can be requested again; `blocked` can change only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionGateway {
  getPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export type PermissionState = Record<PermissionName, PermissionStatus>;

export interface PermissionService {
  store: ReadableStore<PermissionState>;
  /** Reads every status again. Also runs whenever the app returns to the foreground. */
  refreshPermissions(): Promise<void>;
  /** Shows the system prompt unless the permission is granted or blocked. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

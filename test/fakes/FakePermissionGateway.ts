import type {
  PermissionGateway,
  PermissionName,
  PermissionState,
  PermissionStatus,
} from '../../src/types/permissions';

export function createPermissionState(status: PermissionStatus): PermissionState {
  return {
    camera: status,
    microphone: status,
    location: status,
    backgroundLocation: status,
    notifications: status,
    photos: status,
  };
}

export class FakePermissionGateway implements PermissionGateway {
  statuses = createPermissionState('granted');
  /** What the user answers to a system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  readonly requestedNames: PermissionName[] = [];
  settingsOpenCount = 0;

  async getPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    this.statuses[name] = this.promptAnswer;
    return this.promptAnswer;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}

import { strings } from '../../i18n';
import type { CarButton, CarMessage, CarTemplate } from '../../types/carDisplay';
import type { DriveRefusal, RecordingOverrides } from '../../types/drive';
import type { Services } from '../../types/services';
import type { RefusalScreen } from './carSession';

type RefusalReason = DriveRefusal['reason'];

const MESSAGES = { ...strings.recording.refusals, locationDenied: strings.drive.locationDenied };

/** Why a drive cannot start, and what to do on the phone. */
export function describeRefusalReason({ settings }: Services, reason: RefusalReason): CarMessage {
  const isPermissionMissing = reason === 'cameraDenied' || reason === 'locationDenied';
  if (isPermissionMissing && !settings.store.getState().hasCompletedOnboarding) {
    return { icon: 'phone-portrait', ...strings.car.setupRequired };
  }
  const { title } = MESSAGES[reason];
  return { icon: 'phone-portrait', title, detail: strings.car.refusalDetails[reason] };
}

function createRetryButton({ refusal, request, overrides }: RefusalScreen): CarButton {
  const createButton = (label: string, addedOverrides?: RecordingOverrides): CarButton => ({
    label,
    icon: 'refresh',
    action: {
      type: 'retryStart',
      shouldRecord: request.shouldRecord,
      overrides: { ...overrides, ...addedOverrides },
    },
  });
  const labels = strings.drive.refusalActions;
  switch (refusal.reason) {
    case 'storageFull':
      return createButton(labels.recordOneClip, { allowsSingleClip: true });
    case 'limitExceedsDevice':
      return createButton(labels.recordAnyway, { allowsOversizedLimit: true });
    default:
      return createButton(strings.common.retry);
  }
}

export function describeRefusal(services: Services, screen: RefusalScreen): CarTemplate {
  const { reason } = screen.refusal;
  const retryButton = createRetryButton(screen);
  const navigateButton: CarButton = {
    label: strings.drive.navigateOnly,
    icon: 'navigate',
    action: { type: 'retryStart', shouldRecord: false },
  };
  const canNavigate = screen.request.target !== null && reason !== 'locationDenied';
  return {
    kind: 'message',
    id: `refusal ${reason}`,
    ...describeRefusalReason(services, reason),
    buttons: canNavigate ? [navigateButton, retryButton] : [retryButton],
  };
}

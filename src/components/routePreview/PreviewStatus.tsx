import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { strings } from '../../i18n';
import type { RoutePreviewStatus } from '../../types/routePreview';
import { Button, EmptyState, LoadingRow } from '../ui';

const text = strings.plan.preview;

interface PreviewStatusProps {
  status: Exclude<RoutePreviewStatus, 'ready'>;
  retryInS: number | null;
}

/** Why there are no routes to show yet, and what to do about it. */
export function PreviewStatus({ status, retryInS }: PreviewStatusProps): ReactElement {
  const { routePreview } = useServices();
  const router = useRouter();
  const { grantAction } = useLocationAccess();
  switch (status) {
    case 'idle':
    case 'loading':
      return <LoadingRow label={text.loading} />;
    case 'waitingForLocation':
      return <LoadingRow label={strings.plan.locating} />;
    case 'rateLimited':
      return <EmptyState icon="hourglass" {...text.rateLimited(retryInS ?? 0)} isCompact />;
    case 'locationDenied':
      return (
        <EmptyState icon="navigate" {...strings.drive.locationDenied} isCompact>
          <Button {...grantAction} />
        </EmptyState>
      );
    case 'outsideRegions':
      return (
        <EmptyState icon="map" {...strings.plan.outsideRegions} isCompact>
          <Button label={strings.plan.addRegion} onPress={() => router.replace('/regions')} />
        </EmptyState>
      );
    case 'noRoute':
      return (
        <EmptyState icon="trail-sign" {...text.noRoute} isCompact>
          <Button label={text.chooseAnother} onPress={routePreview.closePreview} />
        </EmptyState>
      );
    case 'failed':
    case 'unreachable':
      return (
        <EmptyState
          icon={status === 'failed' ? 'alert-circle' : 'cloud-offline'}
          {...text[status]}
          isCompact
        >
          <Button label={strings.common.retry} onPress={routePreview.retryPreview} />
        </EmptyState>
      );
  }
}

import type { ReactElement } from 'react';

import { strings } from '../../i18n';
import type { TripStatus } from '../../utils/footageText';
import { Badge } from '../ui';

export function TripStatusBadge({ status }: { status: TripStatus }): ReactElement {
  const label = strings.trip.statuses[status];
  if (status === 'recording') return <Badge tone="danger" icon="radio-button-on" label={label} />;
  return <Badge tone="warning" icon="alert-circle" label={label} />;
}

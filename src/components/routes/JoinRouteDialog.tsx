import type { ReactElement } from 'react';

import type { JoinQuestion } from '../../hooks/useFollowRoute';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { joinQuantity } from '../../utils/formatter';
import { Dialog } from '../ui';

export function JoinRouteDialog({ question }: { question: JoinQuestion }): ReactElement {
  const formatter = useFormatter();
  const labels = strings.routes.join;
  const startDistance = joinQuantity(formatter.formatDistance(question.startDistanceM));
  const nearestDistance = joinQuantity(formatter.formatDistance(question.nearestDistanceM));
  return (
    <Dialog
      icon="navigate"
      title={labels.title(nearestDistance)}
      detail={labels.detail}
      actions={[
        { label: labels.start(startDistance), onPress: () => question.answer('start') },
        {
          label: labels.nearest(nearestDistance),
          variant: 'secondary',
          onPress: () => question.answer('nearest'),
        },
      ]}
      onDismiss={question.dismiss}
    />
  );
}

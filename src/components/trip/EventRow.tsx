import type { ReactElement } from 'react';

import { useFootageLinks } from '../../hooks/useFootageLinks';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import type { Clip, TripEvent } from '../../types/footage';
import { toClipTimeMs } from '../../utils/footageText';
import { Icon, type IconName, ListRow } from '../ui';

export const EVENT_ICONS: Record<TripEvent['kind'], IconName> = {
  manualLock: 'lock-closed',
  impact: 'flash',
  hardBraking: 'warning',
};

/** Titles such as "Hard braking at 14:13", at the UTC offset of `clip`. */
export function useEventTitle(clip: Clip): (event: TripEvent) => string {
  const formatter = useFormatter();
  return ({ kind, occurredAt }) =>
    strings.trip.eventAt(
      strings.trip.eventKinds[kind],
      formatter.formatTime(toClipTimeMs(occurredAt, clip)),
    );
}

export function EventRow({ event, clips }: { event: TripEvent; clips: Clip[] }): ReactElement {
  const { openEvent } = useFootageLinks();
  const clip = clips.find(({ id }) => id === event.clipId);
  const title = useEventTitle(clip ?? clips[0])(event);
  const icon = EVENT_ICONS[event.kind];
  const { eventClip } = strings.trip;
  if (!clip)
    return <ListRow icon={icon} tone="neutral" title={title} subtitle={eventClip.deleted} />;
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={clip.locked ? eventClip.locked : eventClip.unlocked}
      trailing={<Icon name="chevron-forward" size={18} color="textSubtle" />}
      onPress={() => openEvent(event)}
    />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClipSelection } from '../../hooks/useClipSelection';
import { useFootageLinks } from '../../hooks/useFootageLinks';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { TripListItem } from '../../types/library';
import { formatTripTimes, getTripStatus, getTripTitle, joinDetails } from '../../utils/footageText';
import { joinQuantity } from '../../utils/formatter';
import { EVENT_ICONS, useEventTitle } from '../trip/EventRow';
import { TripStatusBadge } from '../trip/TripStatusBadge';
import { Card, Divider, Icon, type IconName, Text, Touchable } from '../ui';
import { ClipStrip } from './ClipStrip';
import { SelectionMark } from './ClipThumbnail';

const MAX_EVENT_LINK_COUNT = 2;

interface TripCardProps {
  item: TripListItem;
  selection: ClipSelection;
}

export function TripCard({ item, selection }: TripCardProps): ReactElement {
  return (
    <Card padding="none">
      <TripCardHeader item={item} selection={selection} />
      <View style={styles.clips}>
        <ClipStrip clips={item.clips} selection={selection} />
      </View>
      {!selection.isActive && <EventLinks item={item} />}
    </Card>
  );
}

function TripCardHeader({ item, selection }: TripCardProps): ReactElement {
  const { trip, clips } = item;
  const formatter = useFormatter();
  const { openTrip } = useFootageLinks();
  const title = getTripTitle(item);
  const status = getTripStatus(trip);
  const isSelected = selection.includesClips(clips);
  const summary = joinDetails(
    formatTripTimes(item, formatter),
    trip.distanceM > 0 && joinQuantity(formatter.formatDistance(trip.distanceM)),
    strings.library.clipCount(clips.length),
  );
  const control = selection.isActive
    ? {
        role: 'checkbox' as const,
        'aria-checked': isSelected,
        label: strings.library.selectTrip(title),
        onPress: () => selection.toggleClips(clips),
      }
    : {
        label: joinDetails(title, summary, status && strings.trip.statuses[status]),
        onPress: () => openTrip(trip.id),
      };
  return (
    <Touchable {...control} style={styles.header}>
      <View style={styles.text}>
        {status && (
          <View style={styles.status}>
            <TripStatusBadge status={status} />
          </View>
        )}
        <Text variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="textSubtle">
          {summary}
        </Text>
      </View>
      {selection.isActive ? (
        <SelectionMark isSelected={isSelected} />
      ) : (
        <Icon name="chevron-forward" size={18} color="textSubtle" />
      )}
    </Touchable>
  );
}

/** Shortcuts to the latest moments of a trip. The trip screen lists them all. */
function EventLinks({ item: { trip, clips, events } }: { item: TripListItem }): ReactElement {
  const { openEvent, openTrip } = useFootageLinks();
  const getEventTitle = useEventTitle(clips[0]);
  const playableEvents = events.filter((event) => event.clipId !== null);
  const hiddenCount = playableEvents.length - MAX_EVENT_LINK_COUNT;
  return (
    <View style={styles.links}>
      {playableEvents.slice(-MAX_EVENT_LINK_COUNT).map((event) => (
        <CardLink
          key={event.id}
          icon={EVENT_ICONS[event.kind]}
          label={getEventTitle(event)}
          trailingIcon="play-circle"
          onPress={() => openEvent(event)}
        />
      ))}
      {hiddenCount > 0 && (
        <CardLink
          icon="ellipsis-horizontal"
          label={strings.library.moreEvents(hiddenCount)}
          trailingIcon="chevron-forward-circle"
          onPress={() => openTrip(trip.id)}
        />
      )}
    </View>
  );
}

interface CardLinkProps {
  icon: IconName;
  label: string;
  trailingIcon: IconName;
  onPress: () => void;
}

function CardLink({ icon, label, trailingIcon, onPress }: CardLinkProps): ReactElement {
  return (
    <>
      <Divider />
      <Touchable label={label} onPress={onPress} style={styles.link}>
        <Icon name={icon} size={18} color="warning" />
        <Text variant="label" style={styles.text}>
          {label}
        </Text>
        <Icon name={trailingIcon} size={24} color="primaryText" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  status: { alignItems: 'flex-start', marginBottom: spacing.sm },
  clips: { paddingBottom: spacing.md + 2 },
  links: { paddingHorizontal: spacing.lg },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { areAllLocked, useFootageActions } from '../../hooks/useFootageActions';
import { useFootageLinks } from '../../hooks/useFootageLinks';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTripTrace } from '../../hooks/useTripDetail';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { Clip, TripEvent, TripGap } from '../../types/footage';
import type { TripDetail } from '../../types/library';
import { getTripTitle, toClipTimeMs } from '../../utils/footageText';
import { joinQuantity } from '../../utils/formatter';
import { DeleteClipsDialog } from '../library/DeleteClipsDialog';
import { Button, ButtonRow, Card, Divider, ListRow, Screen, Spinner, StackHeader } from '../ui';
import { EventRow } from './EventRow';
import { TripMap } from './TripMap';
import { TripOverview, useTripDateLine } from './TripOverview';

type TimelineEntry = TripEvent | TripGap;

function getEntryTimeMs(entry: TimelineEntry): number {
  return Date.parse('kind' in entry ? entry.occurredAt : entry.startedAt);
}

interface TripViewProps {
  detail: TripDetail;
  /** Right after a drive, the screen confirms the save and closes with Done. */
  isSummary: boolean;
}

export function TripView({ detail, isSummary }: TripViewProps): ReactElement {
  const { trip, clips, events, gaps } = detail;
  const trace = useTripTrace(detail);
  const dateLine = useTripDateLine(detail);
  const isLandscape = useIsLandscape();
  const goBack = useGoBack();
  const { openClip } = useFootageLinks();
  const { toggleLock } = useFootageActions();
  const timeline = [...events, ...gaps].sort((a, b) => getEntryTimeMs(a) - getEntryTimeMs(b));
  return (
    <Screen>
      {!isSummary && <StackHeader title={getTripTitle(detail)} subtitle={dateLine} />}
      <View style={styles.body}>
        {isLandscape && (
          <View style={styles.sideMap}>
            <TripMap trace={trace} />
          </View>
        )}
        <View style={styles.main}>
          <FlatList
            data={timeline}
            keyExtractor={(entry) => ('kind' in entry ? entry.id : entry.startedAt)}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <TripOverview detail={detail} trace={trace} isSummary={isSummary} />
            }
            renderItem={({ item: entry }) => (
              <Card padding="rows" style={styles.card}>
                {'kind' in entry ? (
                  <EventRow event={entry} clips={clips} />
                ) : (
                  <GapRow gap={entry} clip={clips[0]} />
                )}
              </Card>
            )}
            ListFooterComponent={
              <TripOptions
                detail={detail}
                canExport={trace.length > 0}
                canDelete={trip.endedAt !== null}
              />
            }
          />
          <View style={styles.footer}>
            <ButtonRow>
              <Button
                variant="secondary"
                label={areAllLocked(clips) ? strings.trip.unlock : strings.trip.lock}
                onPress={() => toggleLock(clips)}
              />
              {isSummary ? (
                <Button label={strings.common.done} onPress={goBack} />
              ) : (
                <Button icon="play" label={strings.trip.play} onPress={() => openClip(clips[0])} />
              )}
            </ButtonRow>
          </View>
        </View>
      </View>
    </Screen>
  );
}

function GapRow({ gap, clip }: { gap: TripGap; clip: Clip }): ReactElement {
  const formatter = useFormatter();
  return (
    <ListRow
      icon="videocam-off"
      tone="neutral"
      title={strings.trip.gapAt(formatter.formatTime(toClipTimeMs(gap.startedAt, clip)))}
      subtitle={strings.trip.gapDetail(joinQuantity(formatter.formatDuration(gap.durationS)))}
    />
  );
}

interface TripOptionsProps {
  detail: TripDetail;
  canExport: boolean;
  canDelete: boolean;
}

function TripOptions({ detail, canExport, canDelete }: TripOptionsProps): ReactElement | null {
  const { exportTrack, deleteClips, pendingAction } = useFootageActions();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteTrip(): void {
    goBack();
    void deleteClips(detail.clips);
  }

  if (!canExport && !canDelete) return null;
  return (
    <Card padding="rows" style={styles.card}>
      {canExport && (
        <ListRow
          icon="share-outline"
          title={strings.trip.export}
          trailing={pendingAction === 'export' && <Spinner />}
          onPress={() => exportTrack(detail.trip.id)}
        />
      )}
      {canExport && canDelete && <Divider />}
      {canDelete && (
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={strings.trip.delete}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <DeleteClipsDialog
          title={strings.trip.deleteTitle}
          clips={detail.clips}
          onConfirm={deleteTrip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  sideMap: { width: '40%', paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  main: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  card: { marginTop: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

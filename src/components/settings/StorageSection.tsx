import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { type LimitChange, useStorageLimit } from '../../hooks/useStorageLimit';
import { useVideoFormat } from '../../hooks/useVideoFormat';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { StorageLimitGB } from '../../types/settings';
import { joinQuantity } from '../../utils/formatter';
import { StorageMeter } from '../storage/StorageMeter';
import { Banner, Card, Dialog, Text } from '../ui';
import { LimitPicker } from './LimitPicker';
import { Section } from './Section';

/** Estimates from this length up are given in whole hours. */
const MIN_MINUTES_AS_HOURS = 100;
const MINUTE_STEP = 5;

function formatEstimate(durationS: number): string {
  const minutes = Math.round(durationS / 60 / MINUTE_STEP) * MINUTE_STEP;
  const { units } = strings.common;
  if (minutes < MIN_MINUTES_AS_HOURS && minutes !== 60) return `${minutes} ${units.minutes}`;
  return `${Math.round(durationS / 3600)} ${units.hours}`;
}

export function StorageSection(): ReactElement {
  const { storage } = useServices();
  const { resolution, fps } = useVideoFormat();
  const limit = useStorageLimit();
  const { doesLimitFit, largestFittingLimitGB } = limit.deviceFit;
  const text = strings.settings;
  const formatCapacity = (limitGB: StorageLimitGB): string =>
    formatEstimate(storage.estimateCapacityS(limitGB));
  const createLimitAction = (limitGB: StorageLimitGB): { label: string; onPress: () => void } => ({
    label: text.useLimit(text.limitSize(limitGB)),
    onPress: () => limit.chooseLimit(limitGB),
  });

  return (
    <Section title={strings.common.storage}>
      {!limit.isConfirmed && (
        <Banner
          icon="help-circle"
          {...text.unconfirmedLimit}
          action={createLimitAction(limit.limitGB)}
        />
      )}
      <Card style={styles.card}>
        <StorageMeter />
        <LimitPicker
          value={limit.isConfirmed ? limit.limitGB : null}
          formatCapacity={formatCapacity}
          onChange={limit.chooseLimit}
        />
        <Text variant="detail" color="textSubtle">
          {text.capacity(formatCapacity(limit.limitGB), resolution, fps)}
        </Text>
      </Card>
      {!doesLimitFit && (
        <Banner
          icon="phone-portrait"
          {...strings.recording.refusals.limitExceedsDevice}
          {...(largestFittingLimitGB === null
            ? { detail: text.noLimitFits }
            : { action: createLimitAction(largestFittingLimitGB) })}
        />
      )}
      {limit.pendingChange && (
        <PruningDialog
          change={limit.pendingChange}
          onConfirm={limit.confirmChange}
          onCancel={limit.cancelChange}
        />
      )}
    </Section>
  );
}

interface PruningDialogProps {
  change: LimitChange;
  onConfirm: () => void;
  onCancel: () => void;
}

function PruningDialog({ change, onConfirm, onCancel }: PruningDialogProps): ReactElement {
  const { limitGB, pruning } = change;
  const formatter = useFormatter();
  const { lowering, limitSize } = strings.settings;
  const clips = strings.library.clipCount(pruning.clipCount);
  const size = joinQuantity(formatter.formatSize(pruning.sizeBytes));
  const firstDate = formatter.formatDate(pruning.oldestStartedAt);
  const lastDate = formatter.formatDate(pruning.newestStartedAt);
  const dates =
    firstDate === lastDate
      ? lowering.onDate(firstDate)
      : lowering.betweenDates(firstDate, lastDate);
  return (
    <Dialog
      icon="trash"
      tone="danger"
      title={lowering.title(limitSize(limitGB))}
      detail={lowering.detail(clips, size, dates)}
      actions={[{ label: lowering.confirm(clips), variant: 'danger', onPress: onConfirm }]}
      onDismiss={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

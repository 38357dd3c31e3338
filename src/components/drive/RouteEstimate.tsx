import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { describeArrival } from '../../utils/describeRoute';
import { Button, QuantityText, Text } from '../ui';

function RemainingFigures(): ReactElement {
  const { clock, guidance } = useServices();
  const formatter = useFormatter();
  const {
    status,
    remainingDistanceM: distanceM,
    remainingDurationS: durationS,
  } = useStore(guidance.store);
  if (status === 'arrived') return <Text variant="title">{strings.drive.arrivedShort}</Text>;
  return (
    <>
      <QuantityText quantity={formatter.formatTravelTime(durationS)} />
      <Text variant="detail" color="textSubtle" isTabular>
        {describeArrival({ distanceM, durationS }, formatter, clock.getWallTimeMs())}
      </Text>
    </>
  );
}

export function RouteEstimate(): ReactElement {
  const { guidance } = useServices();
  return (
    <View style={styles.row}>
      <View style={styles.figures}>
        <RemainingFigures />
      </View>
      <Button label={strings.drive.endRoute} variant="secondary" onPress={guidance.stopGuidance} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
});

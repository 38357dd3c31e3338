import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';
import type { Simulator } from '../simulator/Simulator';
import {
  DataCard,
  DrivingCard,
  MapsCard,
  OutputCard,
  PermissionsCard,
  PhoneCard,
} from './controlCards';

const CARDS = [DrivingCard, PhoneCard, DataCard, MapsCard, OutputCard, PermissionsCard];

export function SimulatorControls({ simulator }: { simulator: Simulator }): ReactElement {
  return (
    <View style={styles.panel}>
      <View>
        <Text variant="title" role="heading">
          Wayreel simulator
        </Text>
        <Text variant="detail" color="textSubtle">
          The real app, with a simulated camera, GPS and phone, on a fictional sample island.
        </Text>
      </View>
      <View style={styles.cards}>
        {CARDS.map((Card, index) => (
          <Card key={index} simulator={simulator} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingVertical: spacing.xl },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { strings } from '../../i18n';
import { getTint, radius, spacing } from '../../theme';
import { Card, SectionHeader, Text } from '../ui';

export function RegionInstructions(): ReactElement {
  const { colors } = useTheme();
  const { title, steps } = strings.regions.instructions;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <Card style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step.title} style={styles.step}>
            <View style={[styles.number, { backgroundColor: getTint(colors.primaryText) }]}>
              <Text variant="captionStrong" color="primaryText">
                {index + 1}
              </Text>
            </View>
            <View style={styles.text}>
              <Text variant="bodyStrong">{step.title}</Text>
              <Text variant="detail" color="textSubtle">
                {step.detail}
              </Text>
              {step.command && (
                <View style={[styles.command, { backgroundColor: colors.surfaceRaised }]}>
                  <Text variant="overlay" selectable>
                    {step.command}
                  </Text>
                </View>
              )}
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radius.round,
  },
  text: { flex: 1, gap: 2 },
  command: { marginTop: spacing.xs, padding: spacing.sm, borderRadius: radius.badge },
});

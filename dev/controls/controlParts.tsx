import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, SectionHeader, SegmentedControl, Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';

export function ControlCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionHeader title={title} />
      {children}
    </Card>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string | number>({
  options,
  ...props
}: ChoiceProps<Value>): ReactElement {
  return (
    <View style={styles.choice}>
      <Text variant="detail">{props.label}</Text>
      <SegmentedControl {...props} options={options.map(([value, label]) => ({ value, label }))} />
    </View>
  );
}

interface ActionsProps {
  actions: [label: string, run: () => unknown][];
  isDisabled?: boolean;
}

/** Buttons that run one at a time. */
export function Actions({ actions, isDisabled = false }: ActionsProps): ReactElement {
  const [runningLabel, setRunningLabel] = useState<string | null>(null);

  async function runAction(label: string, run: () => unknown): Promise<void> {
    setRunningLabel(label);
    await run();
    setRunningLabel(null);
  }

  return (
    <View style={styles.actions}>
      {actions.map(([label, run]) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          size="medium"
          isBusy={label === runningLabel}
          isDisabled={isDisabled || runningLabel !== null}
          onPress={() => runAction(label, run)}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 330, gap: spacing.sm },
  choice: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

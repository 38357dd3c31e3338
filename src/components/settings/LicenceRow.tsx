import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface LicenceRowProps {
  packageName: string;
  licenceText: string;
}

export function LicenceRow({ packageName, licenceText }: LicenceRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={packageName}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="label" style={styles.name}>
          {packageName}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubtle" />
      </Touchable>
      {isExpanded && (
        <Text variant="caption" color="textSubtle" selectable style={styles.text}>
          {licenceText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, paddingVertical: spacing.sm },
  text: { paddingBottom: spacing.lg },
});

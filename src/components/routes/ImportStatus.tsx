import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImportStatus } from '../../hooks/useImportStatus';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { Banner, Button, Card, IconTile, ProgressBar, Text } from '../ui';

/** The running import, or why the last file was refused. */
export function ImportStatus({ onChooseFile }: { onChooseFile: () => void }): ReactElement | null {
  const { progress, rejection, cancelImport, dismissRejection } = useImportStatus();
  if (rejection) {
    return (
      <Banner
        icon="alert-circle"
        title={rejection.title}
        detail={rejection.cause}
        action={{ label: strings.routes.chooseAnotherFile, onPress: onChooseFile }}
        onDismiss={dismissRejection}
      />
    );
  }
  if (!progress) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="document-text" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{strings.routes.importing}</Text>
          <Text variant="detail" color="textSubtle" numberOfLines={1} ellipsizeMode="middle">
            {progress.fileName}
          </Text>
        </View>
        <Text variant="headline" color="primaryText" isTabular>
          {strings.routes.percent(Math.round(progress.fraction * 100))}
        </Text>
      </View>
      <ProgressBar
        label={strings.routes.importing}
        parts={[{ fraction: progress.fraction, color: 'routeLine' }]}
      />
      <Button
        label={strings.routes.cancelImport}
        variant="secondary"
        size="medium"
        onPress={cancelImport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

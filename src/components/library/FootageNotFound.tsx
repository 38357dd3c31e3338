import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFootageLinks } from '../../hooks/useFootageLinks';
import { strings } from '../../i18n';
import { Button, EmptyState, Screen, StackHeader } from '../ui';

export function FootageNotFound({ kind }: { kind: 'trip' | 'clip' }): ReactElement {
  const { openLibrary } = useFootageLinks();
  return (
    <Screen>
      <StackHeader title={strings[kind].title} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="film" {...strings[kind].notFound}>
          <Button label={strings.library.open} onPress={openLibrary} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

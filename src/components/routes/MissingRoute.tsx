import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { strings } from '../../i18n';
import { Button, EmptyState, Screen, StackHeader } from '../ui';

export function MissingRoute(): ReactElement {
  const router = useRouter();
  const { header, title, detail, action } = strings.routes.missing;
  return (
    <Screen>
      <StackHeader title={header} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="help" title={title} detail={detail}>
          <Button label={action} onPress={() => router.dismissTo('/routes')} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PermissionList } from '../../src/components/onboarding/PermissionList';
import {
  AppSection,
  ImpactSection,
  NavigationSection,
} from '../../src/components/settings/PreferenceSections';
import { RecordingSection } from '../../src/components/settings/RecordingSection';
import { Section } from '../../src/components/settings/Section';
import { StorageSection } from '../../src/components/settings/StorageSection';
import { Banner, Screen, TabHeader } from '../../src/components/ui';
import { useServices } from '../../src/contexts/ServicesContext';
import { strings } from '../../src/i18n';
import { spacing } from '../../src/theme';
import { PERMISSION_NAMES } from '../../src/types/permissions';

export default function SettingsScreen(): ReactElement {
  const { settings } = useServices();
  const hasSaveFailed = useStore(settings.store, (state) => state.hasSaveFailed);
  return (
    <Screen isTab>
      <TabHeader title={strings.settings.title} />
      {hasSaveFailed && (
        <View style={styles.notice}>
          <Banner
            icon="alert-circle"
            {...strings.settings.saveFailed}
            action={{ label: strings.common.retry, onPress: () => settings.updateSettings({}) }}
          />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <StorageSection />
        <RecordingSection />
        <ImpactSection />
        <NavigationSection />
        <Section title={strings.settings.sections.permissions}>
          <PermissionList names={PERMISSION_NAMES} />
        </Section>
        <AppSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.lg + spacing.xs, padding: spacing.lg, paddingTop: spacing.xs },
});

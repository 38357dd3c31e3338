import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import licences from '../src/components/settings/licences.json';
import { LicenceRow } from '../src/components/settings/LicenceRow';
import { RowGroup } from '../src/components/settings/RowGroup';
import { Section } from '../src/components/settings/Section';
import { TopicRow } from '../src/components/settings/TopicRow';
import { Divider, Screen, SectionHeader, StackHeader } from '../src/components/ui';
import { strings } from '../src/i18n';
import { spacing } from '../src/theme';

const PACKAGES = Object.entries(licences.packages);

function getLicenceText(paragraphIndexes: number[]): string {
  return paragraphIndexes.map((index) => licences.paragraphs[index]).join('\n\n');
}

export default function LicencesScreen(): ReactElement {
  const text = strings.settings.licences;
  const credits = (
    <View style={styles.credits}>
      <Section title={text.credits}>
        <RowGroup>
          <TopicRow icon="map" {...text.openStreetMap} />
          <TopicRow icon="layers" {...text.mapbox} />
          <TopicRow icon="text" {...text.fonts} />
          <TopicRow icon="shapes" {...text.icons} />
        </RowGroup>
      </Section>
      <SectionHeader title={text.software} />
    </View>
  );
  return (
    <Screen>
      <StackHeader title={text.title} />
      <FlatList
        data={PACKAGES}
        keyExtractor={([packageName]) => packageName}
        contentContainerStyle={styles.content}
        ListHeaderComponent={credits}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: [packageName, paragraphIndexes] }) => (
          <LicenceRow packageName={packageName} licenceText={getLicenceText(paragraphIndexes)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  credits: { gap: spacing.xl },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadScene } from '../src/components/onboarding/RoadScene';
import { InfoPage } from '../src/components/settings/InfoPage';
import { RowGroup } from '../src/components/settings/RowGroup';
import { TopicRow } from '../src/components/settings/TopicRow';
import { Badge, Card, Text } from '../src/components/ui';
import { useServices } from '../src/contexts/ServicesContext';
import { strings } from '../src/i18n';
import { spacing } from '../src/theme';

export default function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  const text = strings.settings.about;
  return (
    <InfoPage title={text.title}>
      <Card padding="none">
        <View style={styles.scene} aria-hidden>
          <RoadScene />
        </View>
        <View style={styles.identity}>
          <View style={styles.nameRow}>
            <Text variant="largeTitle">{strings.common.appName}</Text>
            <Badge tone="primary" label={text.version(appVersion)} />
          </View>
          <Text color="textSubtle">{text.tagline}</Text>
        </View>
      </Card>
      <RowGroup>
        <TopicRow icon="repeat" {...text.features.loop} />
        <TopicRow icon="navigate" {...text.features.guidance} />
        <TopicRow icon="shield-checkmark" {...text.features.local} />
      </RowGroup>
      <Text variant="detail" color="textSubtle">
        {text.safety}
      </Text>
      <Text variant="caption" color="textSubtle">
        {text.mapCredit}
      </Text>
    </InfoPage>
  );
}

const styles = StyleSheet.create({
  scene: { aspectRatio: 2 },
  identity: { gap: spacing.xs, padding: spacing.lg },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

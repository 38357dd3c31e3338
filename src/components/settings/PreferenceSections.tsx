import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { IMPACT_SENSITIVITIES, SPEED_UNITS, THEME_MODES } from '../../types/settings';
import { Card, SegmentedControl, SwitchRow, Text } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import { LinkRow } from './LinkRow';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

const text = strings.settings;
const IMPACT_OPTIONS = IMPACT_SENSITIVITIES.map((value) => ({
  value,
  label: text.impactOptions[value],
}));

export function ImpactSection(): ReactElement {
  const { settings } = useServices();
  const sensitivity = useStore(settings.store, (state) => state.impactSensitivity);
  return (
    <Section title={text.sections.impact}>
      <Card style={styles.card}>
        <SegmentedControl
          label={text.sections.impact}
          options={IMPACT_OPTIONS}
          value={sensitivity}
          onChange={(impactSensitivity) => settings.updateSettings({ impactSensitivity })}
        />
        <Text variant="detail" color="textSubtle">
          {text.impactDetails[sensitivity]}
        </Text>
      </Card>
    </Section>
  );
}

export function NavigationSection(): ReactElement {
  const { regions, settings } = useServices();
  const { units, voiceOn } = useStore(settings.store);
  const regionCount = useStore(regions.store, (state) => state.regions.length);
  return (
    <Section title={text.sections.navigation}>
      <RowGroup>
        <ChoiceRow
          label={text.units}
          values={SPEED_UNITS}
          value={units}
          getOptionLabel={(value) => strings.common.units[value]}
          onChange={(value) => settings.updateSettings({ units: value })}
        />
        <SwitchRow
          label={text.voice}
          detail={text.voiceDetail}
          isOn={voiceOn}
          onChange={(isOn) => settings.updateSettings({ voiceOn: isOn })}
        />
        <LinkRow label={text.regions} value={text.regionCount(regionCount)} href="/regions" />
      </RowGroup>
    </Section>
  );
}

export function AppSection(): ReactElement {
  const { appVersion, settings } = useServices();
  const theme = useStore(settings.store, (state) => state.theme);
  return (
    <Section title={text.sections.app}>
      <RowGroup>
        <ChoiceRow
          label={text.theme}
          values={THEME_MODES}
          value={theme}
          getOptionLabel={(value) => text.themes[value]}
          onChange={(value) => settings.updateSettings({ theme: value })}
        />
        <LinkRow label={text.about.title} value={appVersion} href="/about" />
        <LinkRow label={text.privacy.title} href="/privacy" />
        <LinkRow label={text.licences.title} href="/licences" />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

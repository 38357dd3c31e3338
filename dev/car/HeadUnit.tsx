import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppProviders } from '../../src/components/app/AppProviders';
import { CarMap } from '../../src/components/car/CarMap';
import { Icon, Text } from '../../src/components/ui';
import { useServices } from '../../src/contexts/ServicesContext';
import { useTheme } from '../../src/contexts/ThemeContext';
import { useFormatter } from '../../src/hooks/useFormatter';
import { radius, spacing } from '../../src/theme';
import type {
  CarButton,
  CarDisplay,
  CarDisplayState,
  CarMapTemplate,
} from '../../src/types/carDisplay';
import { usePreviewViews } from '../phone/usePreviewViews';
import type { DrawScene } from '../scene/sceneCanvas';
import type { Simulator } from '../simulator/Simulator';
import { type ActionProps, RoundButton } from './headUnitParts';
import { EstimateBar, GuidanceCard, NavigationAlert, TripSelector } from './mapPanels';
import { TEMPLATE_WIDTH, TemplateView } from './TemplateView';

const SCREEN_HEIGHT = 420;
const BEZEL_WIDTH = 10;
const PANEL_WIDTH = 280;
const BUTTON_BAR_SIZE = 56;

function Dock(): ReactElement {
  const { colors } = useTheme();
  const { clock } = useServices();
  return (
    <View style={[styles.dock, { backgroundColor: colors.background }]} aria-hidden>
      <View style={styles.dockGroup}>
        <Text variant="bodyStrong" isTabular>
          {useFormatter().formatTime(clock.getWallTimeMs())}
        </Text>
        <Icon name="cellular" size={16} />
      </View>
      <View style={styles.dockApps}>
        <Image source={require('../../assets/icon.png')} style={styles.app} />
        <View style={[styles.app, { backgroundColor: '#F2455D' }]}>
          <Icon name="musical-notes" size={26} color="onPrimary" />
        </View>
        <View style={[styles.app, { backgroundColor: '#2FBF5B' }]}>
          <Icon name="call" size={26} color="onPrimary" />
        </View>
      </View>
      <Icon name="apps" size={26} color="textSubtle" />
    </View>
  );
}

function MapControls({ map, performAction }: { map: CarMapTemplate } & ActionProps): ReactElement {
  const { panel, alert } = map;
  const renderButton = (button: CarButton): ReactElement => (
    <RoundButton key={button.label} button={button} performAction={performAction} />
  );
  return (
    <View style={styles.controls}>
      {panel?.kind !== 'preview' && (
        <View style={styles.header}>
          {map.leadingButtons.map(renderButton)}
          <View style={styles.spacer} />
          {map.trailingButtons.map(renderButton)}
        </View>
      )}
      <View style={styles.panels}>
        {panel?.kind === 'preview' && (
          <TripSelector preview={panel} performAction={performAction} />
        )}
        {panel?.kind === 'navigation' && <GuidanceCard card={panel.card} />}
        {panel?.kind === 'navigation' && !alert && <EstimateBar estimate={panel.estimate} />}
      </View>
      {alert && (
        <View style={styles.alert}>
          <NavigationAlert alert={alert} performAction={performAction} />
        </View>
      )}
      <View style={styles.mapButtons}>{map.mapButtons.map(renderButton)}</View>
    </View>
  );
}

function CarScreen({
  carDisplay,
  state,
}: {
  carDisplay: CarDisplay;
  state: CarDisplayState;
}): ReactElement {
  const { performAction } = carDisplay;
  const template = state.templates.at(-1);
  const { panel } = state.map;
  const panelWidth = panel ? PANEL_WIDTH + spacing.sm : 0;
  const left = template ? TEMPLATE_WIDTH + spacing.sm : panelWidth;
  const top = template || panel?.kind === 'preview' ? 0 : BUTTON_BAR_SIZE;
  const insets = useMemo(() => ({ top, right: 0, bottom: 0, left }), [top, left]);
  return (
    <View style={styles.screen}>
      <Dock />
      <View style={styles.spacer}>
        <CarMap carDisplay={carDisplay} insets={insets} height={SCREEN_HEIGHT} />
        {template ? (
          <TemplateView key={template.id} template={template} performAction={performAction} />
        ) : (
          <MapControls map={state.map} performAction={performAction} />
        )}
      </View>
    </View>
  );
}

interface HeadUnitProps {
  carDisplay: CarDisplay;
  drawScene: DrawScene;
  simulator: Simulator;
}

/** Stands in for CarPlay and Android Auto: it draws the descriptions that their adapter receives. */
export function HeadUnit({ carDisplay, drawScene, simulator }: HeadUnitProps): ReactElement | null {
  const state = useStore(carDisplay.store);
  const views = usePreviewViews(simulator, drawScene);
  if (!state) return null;
  return (
    <View role="region" aria-label="Car display" style={styles.bezel}>
      <AppProviders services={simulator.services} views={views}>
        <CarScreen carDisplay={carDisplay} state={state} />
      </AppProviders>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    height: SCREEN_HEIGHT + 2 * BEZEL_WIDTH,
    minWidth: 680,
    marginTop: spacing.lg,
    padding: BEZEL_WIDTH,
    borderRadius: radius.sheet,
    backgroundColor: '#05060C',
    boxShadow: 'inset 0 0 0 2px #454D7C',
  },
  screen: { flex: 1, flexDirection: 'row', borderRadius: radius.button, overflow: 'hidden' },
  spacer: { flex: 1 },
  dock: {
    width: 68,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.lg,
  },
  dockGroup: { alignItems: 'center', gap: spacing.xs },
  dockApps: { gap: spacing.md },
  app: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  controls: { position: 'absolute', inset: spacing.sm, gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm },
  panels: { flex: 1, width: PANEL_WIDTH, justifyContent: 'space-between' },
  alert: { position: 'absolute', bottom: 0, left: 0, width: 400 },
  mapButtons: { position: 'absolute', right: 0, bottom: 0, gap: spacing.sm },
});

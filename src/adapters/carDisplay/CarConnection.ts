import { AutoPlayModules, HybridAutoPlay, MapTemplate } from '@iternio/react-native-auto-play';
import { createStore } from 'zustand/vanilla';

import { strings } from '../../i18n';
import type { ColorScheme } from '../../theme';
import type { CarAlert, CarDisplayState, CarMapTemplate } from '../../types/carDisplay';
import type { Unsubscribe } from '../../types/store';
import { createGlyph } from './carImages';
import { convertHeaderButtons, convertMapButtons, type PerformAction } from './convertButtons';
import { CARD_COLOR } from './convertManeuvers';
import { type CarDependencies, createMapRoot } from './createMapRoot';
import { isSameData } from './isSameData';
import { MapPanel } from './MapPanel';
import { TemplateStack } from './TemplateStack';

/** Mirrors the descriptions on one connected car, sending only what has changed. */
export class CarConnection {
  private readonly performAction: PerformAction;
  private readonly template: MapTemplate;
  private readonly panel: MapPanel;
  private readonly stack: TemplateStack;
  private readonly subscriptions: Unsubscribe[];
  /** Native calls run one at a time, each from the latest description. */
  private lastUpdate: Promise<void>;
  private isUpdateQueued = false;
  private isClosed = false;
  private isVisible = true;
  private shownMap: CarMapTemplate | null = null;
  private shownAlert: { id: string; nativeId: number } | null = null;
  private alertCount = 0;

  constructor(private readonly dependencies: CarDependencies) {
    const { carDisplay, services } = dependencies;
    const schemeStore = createStore<ColorScheme | null>(() => null);
    this.performAction = carDisplay.performAction;
    this.stack = new TemplateStack(this.performAction);
    this.template = new MapTemplate({
      component: createMapRoot(dependencies, schemeStore),
      defaultGuidanceBackgroundColor: CARD_COLOR,
      onAppearanceDidChange: (scheme) => schemeStore.setState(scheme),
      onDidAppear: () => this.stack.handleDidAppear(0),
      onStopNavigation: () => {
        // Android also reports this when the car disconnects, which must not end guidance.
        if (!this.isClosed && HybridAutoPlay.isConnected())
          this.performAction({ type: 'endRoute' });
      },
    });
    this.panel = new MapPanel(this.template, this.performAction);
    this.lastUpdate = this.template.setRootTemplate().catch(services.reportError);
    this.subscriptions = [
      carDisplay.store.subscribe(() => this.queueUpdate()),
      // AppState does not tell whether the car is showing this app.
      HybridAutoPlay.addListenerRenderState(AutoPlayModules.AutoPlayRoot, (renderState) => {
        this.isVisible = renderState !== 'didDisappear';
        this.queueUpdate();
      }),
    ];
    this.queueUpdate();
  }

  close(): void {
    this.isClosed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private getState(): CarDisplayState | null {
    return this.isClosed ? null : this.dependencies.carDisplay.store.getState();
  }

  private queueUpdate(): void {
    if (this.isUpdateQueued) return;
    this.isUpdateQueued = true;
    this.lastUpdate = this.lastUpdate
      .then(() => {
        this.isUpdateQueued = false;
        return this.applyState();
      })
      .catch((error: unknown) => {
        // A call that was under way when the car disconnected is expected to fail.
        if (!this.isClosed) this.dependencies.services.reportError(error);
      });
  }

  private async applyState(): Promise<void> {
    const state = this.getState();
    if (!state) return;
    this.panel.hideStalePanel(state.map);
    const hasStackChanged = await this.stack.applyNextChange(state.templates);
    if (hasStackChanged || this.getState() !== state) return this.queueUpdate();

    this.panel.showPanel(state.map);
    // An alert that timed out behind another app would never be seen.
    this.showAlert(this.isVisible ? state.map.alert : null);
    await this.showButtons(state.map);
  }

  private async showButtons(map: CarMapTemplate): Promise<void> {
    // The trip selector has its own buttons.
    if (map.panel?.kind === 'preview') return;
    const previous = this.shownMap;
    const isHeaderCurrent =
      isSameData(map.leadingButtons, previous?.leadingButtons) &&
      isSameData(map.trailingButtons, previous?.trailingButtons);
    if (!isHeaderCurrent) {
      await this.template.setHeaderActions(convertHeaderButtons(map, this.performAction));
    }
    if (!isSameData(map.mapButtons, previous?.mapButtons)) {
      await this.template.setMapButtons(convertMapButtons(map.mapButtons, this.performAction));
    }
    this.shownMap = map;
  }

  /** The car times the alert, so it also closes while JavaScript timers are stopped. */
  private showAlert(alert: CarAlert | null): void {
    const previous = this.shownAlert;
    if (alert?.id === previous?.id) return;
    if (!alert) {
      this.shownAlert = null;
      if (previous) this.template.dismissAlert(previous.nativeId);
      return;
    }

    this.alertCount += 1;
    const shownAlert = { id: alert.id, nativeId: this.alertCount };
    const handleDismissal = (): void => {
      if (this.shownAlert !== shownAlert) return;
      this.shownAlert = null;
      this.performAction({ type: 'dismissAlert', id: alert.id });
    };
    this.shownAlert = shownAlert;
    this.template.showAlert({
      id: shownAlert.nativeId,
      title: { text: alert.title },
      subtitle: { text: alert.detail },
      image: createGlyph(alert.icon),
      durationMs: alert.durationMs,
      priority: 'medium',
      primaryAction: { title: strings.common.dismiss, onPress: handleDismissal },
      onDidDismiss: handleDismissal,
    });
  }
}

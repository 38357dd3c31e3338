import {
  HybridAutoPlay,
  ListTemplate,
  MessageTemplate,
  SearchTemplate,
} from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';

import type { CarAction, CarTemplate } from '../../types/carDisplay';
import type { PerformAction } from './convertButtons';
import {
  convertList,
  convertSearchResults,
  createTemplate,
  type NativeTemplate,
} from './createTemplate';
import { isSameData } from './isSameData';

interface StackEntry {
  description: CarTemplate;
  template: NativeTemplate;
}

/** The templates above the map, as the car has them. */
export class TemplateStack {
  private readonly entries: StackEntry[] = [];
  /** CarPlay waits for results after every change of the text, even if they are the same. */
  private isSearchUnanswered = false;

  constructor(private readonly performAction: PerformAction) {}

  /** Makes one change towards `descriptions`. Resolves false when none is left to make. */
  async applyNextChange(descriptions: CarTemplate[]): Promise<boolean> {
    const staleIndex = this.entries.findIndex(
      ({ description }, index) => description.id !== descriptions.at(index)?.id,
    );
    if (staleIndex >= 0) await this.popTemplates(staleIndex);
    else if (descriptions.length > this.entries.length) {
      await this.pushTemplate(descriptions[this.entries.length]);
    } else return this.updateTopTemplate(descriptions.at(-1));
    return true;
  }

  /**
   * CarPlay reports nothing when the driver closes the search, except that the template beneath it
   * appears. `depth` is that template's distance from the map.
   */
  handleDidAppear(depth: number): void {
    if (Platform.OS !== 'ios' || this.entries.at(depth)?.description.kind !== 'search') return;
    this.entries.splice(depth).forEach(() => this.performAction({ type: 'goBack' }));
  }

  private readonly handleAction = (action: CarAction): void => {
    if (action.type === 'changeSearchText') this.isSearchUnanswered = true;
    this.performAction(action);
  };

  private async pushTemplate(description: CarTemplate): Promise<void> {
    const depth = this.entries.length + 1;
    const template = createTemplate(description, {
      performAction: this.handleAction,
      onDidAppear: () => this.handleDidAppear(depth),
    });
    await template.push();
    this.entries.push({ description, template });
  }

  private async popTemplates(keptCount: number): Promise<void> {
    const [lowestRemoved] = this.entries.splice(keptCount);
    const topEntry = this.entries.at(-1);
    // A CarPlay alert is presented rather than pushed, so there is no template to pop to.
    if (lowestRemoved.template instanceof MessageTemplate) await HybridAutoPlay.popTemplate();
    else if (topEntry) await HybridAutoPlay.popToTemplate(topEntry.template.id);
    else await HybridAutoPlay.popToRootTemplate();
  }

  /** A covered template is updated when it is on top again. */
  private async updateTopTemplate(description: CarTemplate | undefined): Promise<boolean> {
    const entry = this.entries.at(-1);
    if (!entry || (description?.kind !== 'list' && description?.kind !== 'search')) return false;
    const { template } = entry;
    const hasChanged = !isSameData(description, entry.description);

    if (template instanceof ListTemplate && hasChanged) {
      entry.description = description;
      await template.updateSections(convertList(description, this.handleAction));
      return true;
    }
    // CarPlay accepts one answer for each text, so it must not be spent on "Searching".
    const canAnswer = template instanceof SearchTemplate && !description.isLoading;
    if (!canAnswer || !(hasChanged || this.isSearchUnanswered)) return false;
    entry.description = description;
    this.isSearchUnanswered = false;
    await template.updateSearchResults(convertSearchResults(description, this.handleAction));
    return true;
  }
}

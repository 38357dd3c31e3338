import type { HierarchyTiles } from './openRoadNetwork';
import { INCOMING, OUTGOING } from './roadFormat';
import { type Label, type Seed, UpwardSearch } from './UpwardSearch';

/** A vertex that both searches settled, and so a path from a source to a target. */
export interface Meeting {
  forward: Label;
  backward: Label;
  cost: number;
}

/** Searches up the hierarchy from the sources and from the targets. Seed costs are not negative. */
export class HierarchySearch {
  private readonly forward: UpwardSearch;
  private readonly backward: UpwardSearch;
  private readonly meetings: Meeting[] = [];
  private bestMeeting: Meeting | null = null;

  constructor(tiles: HierarchyTiles, sources: Seed[], targets: Seed[]) {
    this.forward = new UpwardSearch(tiles, OUTGOING, sources);
    this.backward = new UpwardSearch(tiles, INCOMING, targets);
  }

  /** The top of the shortest path, or null when no path costs less than `maxCost`. */
  findBestMeeting(maxCost = Infinity): Meeting | null {
    while (this.settleNextLabel(Math.min(maxCost, this.bestMeeting?.cost ?? Infinity)));
    return this.bestMeeting && this.bestMeeting.cost < maxCost ? this.bestMeeting : null;
  }

  /** Continues the search, and returns the meetings below `maxCost`, cheapest first. */
  findMeetings(maxCost: number): Meeting[] {
    while (this.settleNextLabel(maxCost));
    return this.meetings
      .filter((meeting) => meeting.cost < maxCost)
      .sort((first, second) => first.cost - second.cost);
  }

  /** Returns false when both searches have reached `maxCost`. */
  private settleNextLabel(maxCost: number): boolean {
    const forwardCost = this.forward.getNextCost();
    const backwardCost = this.backward.getNextCost();
    if (forwardCost >= maxCost && backwardCost >= maxCost) return false;

    const isForward = forwardCost <= backwardCost;
    const label = (isForward ? this.forward : this.backward).settleNextLabel();
    const otherLabel = label && (isForward ? this.backward : this.forward).labels.get(label.vertex);
    if (label && otherLabel?.isSettled) {
      this.addMeeting(isForward ? label : otherLabel, isForward ? otherLabel : label);
    }
    return true;
  }

  private addMeeting(forward: Label, backward: Label): void {
    const meeting = { forward, backward, cost: forward.cost + backward.cost };
    this.meetings.push(meeting);
    if (!this.bestMeeting || meeting.cost < this.bestMeeting.cost) this.bestMeeting = meeting;
  }
}

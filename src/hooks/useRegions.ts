import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { strings } from '../i18n';
import type { RegionInfo, RegionRefusalCause, RegionState, UnusableRegion } from '../types/region';

export type StoredRegion = RegionInfo | UnusableRegion;

type RegionDialog =
  { kind: 'refusal'; cause: RegionRefusalCause } | { kind: 'removal'; region: StoredRegion };

interface Regions extends RegionState {
  /** The region in use at the phone's position. */
  currentRegionId: string | null;
  dialog: RegionDialog | null;
  importRegion: () => Promise<void>;
  requestRemoval: (region: StoredRegion) => void;
  removeRegion: (region: StoredRegion) => Promise<void>;
  closeDialog: () => void;
}

export function useRegions(): Regions {
  const { location, regions, reportError } = useServices();
  const showToast = useShowToast();
  const state = useStore(regions.store);
  const currentRegionId = useStore(
    location.store,
    ({ fix }) => (fix && regions.findRegions(fix)[0]?.info.id) ?? null,
  );
  const [dialog, setDialog] = useState<RegionDialog | null>(null);

  return {
    ...state,
    currentRegionId,
    dialog,
    closeDialog: () => setDialog(null),
    requestRemoval: (region) => setDialog({ kind: 'removal', region }),

    async importRegion() {
      const result = await regions.importRegion();
      if (result.status === 'imported') showToast(strings.regions.imported(result.region.name));
      if (result.status === 'refused') setDialog({ kind: 'refusal', cause: result.cause });
    },

    async removeRegion({ id }) {
      setDialog(null);
      try {
        await regions.removeRegion(id);
        showToast(strings.regions.removal.done);
      } catch (error) {
        reportError(error);
        showToast(strings.regions.removal.failed, 'warning');
      }
    },
  };
}

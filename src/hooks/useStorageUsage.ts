import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { strings } from '../i18n';
import { joinQuantity } from '../utils/formatter';
import { useFormatter } from './useFormatter';

interface StorageUsage {
  lockedFraction: number;
  unlockedFraction: number;
  /** "12.4", or "350 MB" below one gigabyte. */
  usedText: string;
  /** "of 20 GB". */
  limitText: string;
  /** "2.6 GB locked", or null when nothing is locked. */
  lockedText: string | null;
  /** Why usage exceeds the limit, or null when it does not. */
  overLimitText: string | null;
}

export function useStorageUsage(): StorageUsage {
  const { usedBytes, lockedBytes, limitBytes, overLimitReason } = useStore(
    useServices().storage.store,
  );
  const formatter = useFormatter();
  const used = formatter.formatSize(usedBytes);
  const limit = formatter.formatGigabytes(limitBytes);
  const locked = joinQuantity(formatter.formatSize(lockedBytes));
  return {
    lockedFraction: lockedBytes / limitBytes,
    unlockedFraction: (usedBytes - lockedBytes) / limitBytes,
    usedText: usedBytes === 0 || used.unit === limit.unit ? used.value : joinQuantity(used),
    limitText: strings.common.storageLimit(joinQuantity(limit)),
    lockedText: lockedBytes > 0 ? strings.common.storageLocked(locked) : null,
    overLimitText: overLimitReason && strings.recording.overLimit[overLimitReason],
  };
}

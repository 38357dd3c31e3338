import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { type Formatter, getFormatter } from '../utils/formatter';

export function useFormatter(): Formatter {
  const { locale, settings } = useServices();
  const units = useStore(settings.store, (state) => state.units);
  return getFormatter(locale, units);
}

import type { PlatformViews } from '../types/views';
import { createRequiredContext } from './createRequiredContext';

export const [ViewsContext, useViews] = createRequiredContext<PlatformViews>('ViewsContext');

import type { ReactElement } from 'react';

import { Screen } from '../src/components/ui';
import { useOpenedFileImport } from '../src/hooks/useOpenedFileImport';

/** Outside the tabs, so that a file opened before onboarding is imported too. */
export default function OpenFileScreen(): ReactElement {
  useOpenedFileImport();
  return <Screen>{null}</Screen>;
}

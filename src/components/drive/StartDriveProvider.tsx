import type { ReactElement, ReactNode } from 'react';

import { StartDriveContext, useStartDriveState } from '../../hooks/useStartDrive';
import { RefusalDialog } from './RefusalDialog';

export function StartDriveProvider({ children }: { children: ReactNode }): ReactElement {
  const { starter, refusedStart, dismissRefusal } = useStartDriveState();
  return (
    <StartDriveContext value={starter}>
      {children}
      {refusedStart && <RefusalDialog refusedStart={refusedStart} onDismiss={dismissRefusal} />}
    </StartDriveContext>
  );
}

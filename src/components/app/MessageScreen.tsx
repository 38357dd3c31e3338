import type { ComponentProps, ReactElement } from 'react';

import { MessageView, Screen, StackHeader } from '../ui';

interface MessageScreenProps extends ComponentProps<typeof MessageView> {
  /** Adds a header with a back button. */
  headerTitle?: string;
}

/** A whole screen for one message and its way out. */
export function MessageScreen({ headerTitle, ...message }: MessageScreenProps): ReactElement {
  return (
    <Screen>
      {headerTitle !== undefined && <StackHeader title={headerTitle} />}
      <MessageView {...message} />
    </Screen>
  );
}

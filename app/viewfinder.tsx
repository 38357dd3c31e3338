import type { ReactElement } from 'react';

import { MountViewfinder } from '../src/components/onboarding/MountViewfinder';
import { Screen, StackHeader } from '../src/components/ui';
import { useGoBack } from '../src/hooks/useGoBack';
import { strings } from '../src/i18n';

export default function ViewfinderScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title={strings.onboarding.viewfinder.title} />
      <MountViewfinder doneLabel={strings.common.done} onDone={useGoBack()} />
    </Screen>
  );
}

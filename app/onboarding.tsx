import type { ReactElement } from 'react';

import { CameraBlockerStep } from '../src/components/onboarding/CameraBlockerStep';
import { MountViewfinder } from '../src/components/onboarding/MountViewfinder';
import { BackgroundStep, WelcomeStep } from '../src/components/onboarding/PermissionSteps';
import { Screen, TabHeader } from '../src/components/ui';
import { useOnboarding } from '../src/hooks/useOnboarding';
import { strings } from '../src/i18n';

export default function OnboardingScreen(): ReactElement {
  const { step, isRequesting, requestAndAdvance, skipPage, skipCamera, finishOnboarding } =
    useOnboarding();
  switch (step) {
    case 'welcome':
      return <WelcomeStep isRequesting={isRequesting} onContinue={requestAndAdvance} />;
    case 'cameraBlocker':
      return (
        <CameraBlockerStep onViewClips={() => finishOnboarding('/library')} onSkip={skipCamera} />
      );
    case 'background':
      return (
        <BackgroundStep
          isRequesting={isRequesting}
          onContinue={requestAndAdvance}
          onSkip={skipPage}
        />
      );
    case 'viewfinder':
      return (
        <Screen>
          <TabHeader title={strings.onboarding.viewfinder.title} />
          <MountViewfinder doneLabel={strings.onboarding.finish} onDone={skipPage} />
        </Screen>
      );
  }
}

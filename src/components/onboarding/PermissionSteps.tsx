import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { BACKGROUND_PERMISSIONS, WELCOME_PERMISSIONS } from '../../hooks/useOnboarding';
import { strings } from '../../i18n';
import { Button, ButtonRow, Card, ListRow } from '../ui';
import { PermissionList } from './PermissionList';
import { ScenePage } from './ScenePage';

const text = strings.onboarding;

interface StepProps {
  isRequesting: boolean;
  onContinue: () => void;
}

export function WelcomeStep({ isRequesting, onContinue }: StepProps): ReactElement {
  return (
    <ScenePage {...text.welcome}>
      <PermissionList names={WELCOME_PERMISSIONS} />
      <Button label={text.continue} isBusy={isRequesting} onPress={onContinue} />
    </ScenePage>
  );
}

export function BackgroundStep({
  isRequesting,
  onContinue,
  onSkip,
}: StepProps & { onSkip: () => void }): ReactElement {
  const { headline, headlineAccent, iphone, android } = text.background;
  return (
    <ScenePage headline={headline} headlineAccent={headlineAccent}>
      <Card padding="rows">
        {Platform.OS === 'android' ? (
          <ListRow icon="videocam" tone="success" {...android} />
        ) : (
          <ListRow icon="videocam-off" tone="warning" {...iphone} />
        )}
      </Card>
      <PermissionList names={BACKGROUND_PERMISSIONS} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={text.notNow}
          isDisabled={isRequesting}
          onPress={onSkip}
        />
        <Button label={text.continue} isBusy={isRequesting} onPress={onContinue} />
      </ButtonRow>
    </ScenePage>
  );
}

import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { BACKGROUND_PERMISSIONS } from '../../hooks/useOnboarding';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { RowGroup } from '../settings/RowGroup';
import { Button, Illustration, ListRow, Screen, Text } from '../ui';
import { PermissionList } from './PermissionList';

interface BackgroundStepProps {
  isRequesting: boolean;
  onContinue: () => void;
  onSkip: () => void;
}

export function BackgroundStep({
  isRequesting,
  onContinue,
  onSkip,
}: BackgroundStepProps): ReactElement {
  const text = strings.onboarding;
  const { title, titleAccent, iphone, android } = text.background;
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Illustration icon="phone-portrait" />
        <Text variant="largeTitle" role="heading">
          {title}
          {'\n'}
          <Text variant="largeTitle" color="primaryText">
            {titleAccent}
          </Text>
        </Text>
        <RowGroup>
          {Platform.OS === 'android' ? (
            <ListRow icon="videocam" tone="success" {...android} />
          ) : (
            <ListRow icon="videocam-off" tone="warning" {...iphone} />
          )}
        </RowGroup>
        <PermissionList names={BACKGROUND_PERMISSIONS} />
        <View style={styles.buttons}>
          <Button
            variant="plain"
            size="medium"
            label={text.notNow}
            isDisabled={isRequesting}
            onPress={onSkip}
          />
          <Button label={text.continue} isBusy={isRequesting} onPress={onContinue} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  buttons: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
});

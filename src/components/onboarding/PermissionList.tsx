import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { canRequestPermission } from '../../hooks/useOnboarding';
import { strings } from '../../i18n';
import type { PermissionName } from '../../types/permissions';
import { RowGroup } from '../settings/RowGroup';
import { Icon, type IconName, ListRow, Text, Touchable } from '../ui';

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  camera: 'videocam',
  microphone: 'mic',
  location: 'navigate',
  backgroundLocation: 'location',
  notifications: 'notifications',
  photos: 'images',
};

/** Each permission with its purpose, its status and the way to grant it. */
export function PermissionList({ names }: { names: readonly PermissionName[] }): ReactElement {
  return (
    <RowGroup>
      {names.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </RowGroup>
  );
}

function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const { permissions } = useServices();
  const statuses = useStore(permissions.store);
  const text = strings.onboarding;
  const { title, purpose, whenDenied } = text.permissions[name];
  const row = { icon: PERMISSION_ICONS[name], title };
  const status = statuses[name];

  if (!canRequestPermission(name, statuses)) {
    return <ListRow {...row} tone="neutral" subtitle={text.needsLocation} />;
  }
  if (status === 'granted') {
    const checkmark = (
      <View accessible role="img" aria-label={text.allowed(title)}>
        <Icon name="checkmark-circle" size={26} color="success" />
      </View>
    );
    return <ListRow {...row} subtitle={purpose} trailing={checkmark} />;
  }

  const isBlocked = status === 'blocked';
  const button = (
    <Touchable
      label={isBlocked ? text.allowInSettings(title) : text.allowPermission(title)}
      onPress={() =>
        isBlocked ? permissions.openSystemSettings() : permissions.requestPermission(name)
      }
      style={styles.button}
    >
      <Text variant="bodyStrong" color="primaryText">
        {isBlocked ? text.settings : text.allow}
      </Text>
    </Touchable>
  );
  if (status === 'undetermined') return <ListRow {...row} subtitle={purpose} trailing={button} />;
  return <ListRow {...row} tone="warning" subtitle={whenDenied} trailing={button} />;
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
});

import { type ReactElement, type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Button, Dialog, Screen, Spinner, Text } from '../ui';
import { MessageScreen } from './MessageScreen';

const text = strings.app;

function StartingScreen(): ReactElement {
  return (
    <Screen>
      <View style={styles.starting}>
        <Image source={require('../../../assets/icon.png')} style={styles.icon} aria-hidden />
        <Text variant="title">{strings.common.appName}</Text>
        <Spinner />
        <Text variant="detail" color="textSubtle">
          {text.starting}
        </Text>
      </View>
    </Screen>
  );
}

function UnreadableDataScreen(): ReactElement {
  const { startup } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MessageScreen icon="alert" {...text.databaseUnreadable}>
        <Button label={strings.common.retry} onPress={startup.startApp} />
        <Button
          label={text.rebuild.action}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
      </MessageScreen>
      {isConfirming && (
        <Dialog
          icon="construct"
          title={text.rebuild.title}
          detail={text.rebuild.detail}
          actions={[{ label: text.rebuild.confirm, onPress: startup.replaceDatabase }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Renders `children` once the stored data is open, and until then why it is not. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const status = useStore(useServices().startup.store, (state) => state.status);
  switch (status) {
    case 'starting':
      return <StartingScreen />;
    case 'databaseUnreadable':
      return <UnreadableDataScreen />;
    case 'databaseNewer':
      return <MessageScreen icon="arrow-up" {...text.databaseNewer} />;
    case 'ready':
      return children;
  }
}

const styles = StyleSheet.create({
  starting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  icon: { width: 96, height: 96, borderRadius: radius.sheet },
});

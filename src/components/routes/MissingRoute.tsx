import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { strings } from '../../i18n';
import { MessageScreen } from '../app/MessageScreen';
import { Button } from '../ui';

export function MissingRoute(): ReactElement {
  const router = useRouter();
  const { header, title, detail, action } = strings.routes.missing;
  return (
    <MessageScreen headerTitle={header} icon="help" title={title} detail={detail}>
      <Button label={action} onPress={() => router.dismissTo('/routes')} />
    </MessageScreen>
  );
}

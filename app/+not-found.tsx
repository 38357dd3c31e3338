import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '../src/components/app/MessageScreen';
import { Button } from '../src/components/ui';
import { strings } from '../src/i18n';

const { title, detail, action } = strings.app.unknownLink;

export default function UnknownLinkScreen(): ReactElement {
  const router = useRouter();
  return (
    <MessageScreen icon="help" title={title} detail={detail}>
      <Button label={action} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}

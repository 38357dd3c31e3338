import type { ReactElement } from 'react';

import { useFootageLinks } from '../../hooks/useFootageLinks';
import { strings } from '../../i18n';
import { MessageScreen } from '../app/MessageScreen';
import { Button } from '../ui';

export function FootageNotFound({ kind }: { kind: 'trip' | 'clip' }): ReactElement {
  const { openLibrary } = useFootageLinks();
  return (
    <MessageScreen headerTitle={strings[kind].title} icon="film" {...strings[kind].notFound}>
      <Button label={strings.library.open} onPress={openLibrary} />
    </MessageScreen>
  );
}

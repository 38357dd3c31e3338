import type { ReactElement } from 'react';

import { InfoPage } from '../src/components/settings/InfoPage';
import { RowGroup } from '../src/components/settings/RowGroup';
import { TopicRow } from '../src/components/settings/TopicRow';
import { EmptyState } from '../src/components/ui';
import { strings } from '../src/i18n';

export default function PrivacyScreen(): ReactElement {
  const { title, headline, summary, topics } = strings.settings.privacy;
  return (
    <InfoPage title={title}>
      <EmptyState icon="shield-checkmark" title={headline} detail={summary} />
      <RowGroup>
        <TopicRow icon="phone-portrait" {...topics.stored} />
        <TopicRow icon="navigate" {...topics.location} />
        <TopicRow icon="globe" {...topics.network} />
        <TopicRow icon="share" {...topics.sharing} />
        <TopicRow icon="trash" {...topics.deleting} />
      </RowGroup>
    </InfoPage>
  );
}

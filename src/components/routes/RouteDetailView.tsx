import { type ReactElement, useState } from 'react';

import { useFollowRoute } from '../../hooks/useFollowRoute';
import type { RouteDetailModel } from '../../hooks/useRouteDetail';
import { strings } from '../../i18n';
import { StartButtons } from '../drive/StartButtons';
import { Dialog, IconButton, MapPanelLayout, SwitchRow } from '../ui';
import { JoinRouteDialog } from './JoinRouteDialog';
import { RenameRouteDialog } from './RenameRouteDialog';
import { RouteFacts } from './RouteFacts';
import { RouteMap } from './RouteMap';

export function RouteDetailView({ model }: { model: RouteDetailModel }): ReactElement {
  const { route, isReversed, setIsReversed, renameRoute, deleteRoute } = model;
  const { followRoute, joinQuestion } = useFollowRoute(model);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const { detail, rename, deletion } = strings.routes;
  const closeDialog = (): void => setDialog(null);

  function confirmDeletion(): void {
    closeDialog();
    deleteRoute();
  }

  const mapActions = (
    <>
      <IconButton
        icon="pencil"
        label={rename.title}
        variant="floating"
        onPress={() => setDialog('rename')}
      />
      <IconButton
        icon="trash-outline"
        label={deletion.action}
        variant="floating"
        onPress={() => setDialog('delete')}
      />
    </>
  );
  return (
    <>
      <MapPanelLayout
        map={<RouteMap segments={route.displaySegments} bounds={route.bounds} />}
        mapActions={mapActions}
        footer={<StartButtons label={detail.follow} onStart={followRoute} />}
      >
        <RouteFacts route={route} />
        <SwitchRow label={detail.reverse} isOn={isReversed} onChange={setIsReversed} />
      </MapPanelLayout>
      {joinQuestion && <JoinRouteDialog question={joinQuestion} />}
      {dialog === 'rename' && (
        <RenameRouteDialog currentName={route.name} onSave={renameRoute} onClose={closeDialog} />
      )}
      {dialog === 'delete' && (
        <Dialog
          icon="trash"
          tone="danger"
          title={deletion.title}
          detail={deletion.detail(route.name)}
          actions={[{ label: strings.common.delete, variant: 'danger', onPress: confirmDeletion }]}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

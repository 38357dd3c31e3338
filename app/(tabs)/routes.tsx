import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ImportStatus } from '../../src/components/routes/ImportStatus';
import { RouteCard } from '../../src/components/routes/RouteCard';
import { Button, EmptyState, Screen, TabHeader } from '../../src/components/ui';
import { useIsLandscape } from '../../src/hooks/useIsLandscape';
import { useRouteList } from '../../src/hooks/useRouteList';
import { strings } from '../../src/i18n';
import { radius, spacing } from '../../src/theme';

export default function RoutesScreen(): ReactElement {
  const { routes, isImporting, isRejected, importFile, openRoute } = useRouteList();
  const isLandscape = useIsLandscape();
  const listRef = useRef<FlatList>(null);
  const hasStatus = isImporting || isRejected;
  const { empty } = strings.routes;

  // The import's status and the new route both appear at the top.
  useEffect(() => {
    if (hasStatus) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hasStatus]);

  const emptyState = (
    <EmptyState isCompact={isLandscape} icon="trail-sign" title={empty.title} detail={empty.detail}>
      {!hasStatus && <Button label={empty.action} icon="document-outline" onPress={importFile} />}
    </EmptyState>
  );
  return (
    <Screen isTab>
      <TabHeader title={strings.routes.title}>
        <Button
          label={strings.routes.import}
          icon="add"
          size="medium"
          isDisabled={isImporting}
          onPress={importFile}
          style={styles.importButton}
        />
      </TabHeader>
      <FlatList
        ref={listRef}
        data={routes}
        keyExtractor={(route) => route.id}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasStatus ? <ImportStatus onChooseFile={importFile} /> : null}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => <RouteCard route={item} onPress={() => openRoute(item.id)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  importButton: { borderRadius: radius.round },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartButtons } from '../src/components/drive/StartButtons';
import { AlternativesMap } from '../src/components/routePreview/AlternativesMap';
import { PreviewStatus } from '../src/components/routePreview/PreviewStatus';
import { RouteOption } from '../src/components/routePreview/RouteOption';
import { MapPanelLayout, Text } from '../src/components/ui';
import { useRoutePreview } from '../src/hooks/useRoutePreview';
import { strings } from '../src/i18n';
import { spacing } from '../src/theme';

export default function RoutePreviewScreen(): ReactElement | null {
  const preview = useRoutePreview();
  const { status, destination, routes, selectedIndex, selectRoute, startSelectedRoute } = preview;
  if (!destination) return null;

  const subtitle = status === 'ready' ? strings.plan.preview.trafficNote : destination.address;
  const footer = status === 'ready' && (
    <StartButtons label={strings.drive.start} onStart={startSelectedRoute} />
  );
  return (
    <MapPanelLayout
      map={
        <AlternativesMap
          destination={destination}
          routes={routes}
          selectedIndex={selectedIndex}
          onSelect={selectRoute}
        />
      }
      footer={footer}
    >
      <View>
        <Text variant="title" role="heading" numberOfLines={2}>
          {destination.name}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="textSubtle">
            {subtitle}
          </Text>
        )}
      </View>
      {status === 'ready' ? (
        <View role="radiogroup" style={styles.options}>
          {routes.map((route, index) => (
            <RouteOption
              key={index}
              route={route}
              isSelected={index === selectedIndex}
              onPress={() => selectRoute(index)}
            />
          ))}
        </View>
      ) : (
        <PreviewStatus status={status} retryInS={preview.retryInS} />
      )}
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });

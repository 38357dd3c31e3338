import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import {
  Button,
  Divider,
  EmptyState,
  IconTile,
  ListRow,
  LoadingRow,
  Text,
  Touchable,
} from '../../src/components/ui';
import { useTheme } from '../../src/contexts/ThemeContext';
import { strings } from '../../src/i18n';
import { radius, spacing, typography } from '../../src/theme';
import type { CarButton, CarListContent, CarTemplate } from '../../src/types/carDisplay';
import { type ActionProps, BackButton, Panel } from './headUnitParts';

function SearchField({ performAction }: ActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      autoFocus
      aria-label={strings.plan.searchLabel}
      placeholder={strings.plan.searchLabel}
      placeholderTextColor={colors.textSubtle}
      onChangeText={(text) => performAction({ type: 'changeSearchText', text })}
      onSubmitEditing={({ nativeEvent: { text } }) =>
        performAction({ type: 'submitSearchText', text })
      }
      style={[styles.field, { color: colors.text, backgroundColor: colors.surfaceRaised }]}
    />
  );
}

function Rows({
  isLoading,
  placeholder,
  rows,
  performAction,
}: CarListContent & ActionProps): ReactElement {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.rows, placeholder && styles.centered]}
    >
      {placeholder &&
        (isLoading ? (
          <LoadingRow label={placeholder.title} />
        ) : (
          <EmptyState {...placeholder} isCompact />
        ))}
      {rows.map(({ label, detail, icon, action }, index) => (
        <View key={index}>
          {(index > 0 || placeholder) && <Divider />}
          <ListRow
            title={label}
            subtitle={detail}
            icon={icon}
            onPress={() => performAction(action)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

function Grid({ buttons, performAction }: { buttons: CarButton[] } & ActionProps): ReactElement {
  return (
    <View style={styles.grid}>
      {buttons.map(({ label, icon, action }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => performAction(action)}
          style={styles.tile}
        >
          <IconTile icon={icon} size={68} />
          <Text variant="labelStrong">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

export function TemplateView({
  template,
  performAction,
}: { template: CarTemplate } & ActionProps): ReactElement {
  const { colors } = useTheme();
  if (template.kind === 'message') {
    return (
      <View role="alertdialog" style={[styles.message, { backgroundColor: colors.surface }]}>
        <IconTile icon={template.icon} size={64} />
        <Text variant="figure" isCentered numberOfLines={2}>
          {template.title}
        </Text>
        <Text color="textSubtle" isCentered style={styles.messageDetail}>
          {template.detail}
        </Text>
        <View style={styles.messageButtons}>
          {template.buttons.map(({ label, action }, index) => (
            <Button
              key={label}
              label={label}
              variant={index === 0 ? 'primary' : 'secondary'}
              onPress={() => performAction(action)}
              style={styles.messageButton}
            />
          ))}
          <Button
            label={strings.common.cancel}
            variant="secondary"
            onPress={() => performAction({ type: 'goBack' })}
            style={styles.messageButton}
          />
        </View>
      </View>
    );
  }
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <BackButton performAction={performAction} />
        {template.kind === 'search' ? (
          <SearchField performAction={performAction} />
        ) : (
          <Text variant="title" role="heading" numberOfLines={1}>
            {template.title}
          </Text>
        )}
      </View>
      <Divider />
      {template.kind === 'grid' ? (
        <Grid buttons={template.buttons} performAction={performAction} />
      ) : (
        <Rows {...template} performAction={performAction} />
      )}
    </Panel>
  );
}

export const TEMPLATE_WIDTH = 360;

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    width: TEMPLATE_WIDTH,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
  field: {
    ...typography.body,
    flex: 1,
    height: 42,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  rows: { paddingHorizontal: spacing.lg },
  centered: { flexGrow: 1, justifyContent: 'center' },
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    rowGap: spacing.xxl,
  },
  tile: { width: '31%', alignItems: 'center', gap: spacing.sm },
  message: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  messageDetail: { maxWidth: 440 },
  messageButtons: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.lg },
  messageButton: { minWidth: 150 },
});

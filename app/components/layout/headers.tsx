import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';

import { Row } from './Row';
import { IconButton } from '../controls/Button';
import { Text } from '../primitives/Text';

interface HeaderProps {
  title: string;
  /** Actions at the right end. */
  children?: ReactNode;
}

/** The large title of a tab. An empty `subtitle` keeps its line, so that the page stays still while one loads. */
export function PageHeader({ title, subtitle, children }: HeaderProps & { subtitle?: string }) {
  return (
    <Row style={styles.page}>
      <View style={styles.pageTitle}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2} style={styles.pageSubtitle}>
            {subtitle || '\u00A0'}
          </Text>
        )}
      </View>
      <Row style={styles.pageActions}>{children}</Row>
    </Row>
  );
}

/** The header of a pushed screen. */
export function StackHeader({
  title,
  onBack,
  hasBack = true,
  children,
}: HeaderProps & { onBack?: () => void; hasBack?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Equal sides center the title; actions that are wider than their side move it left instead of overlapping it.
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <Row style={styles.stack}>
      <View style={styles.stackSide}>
        {hasBack && (
          <View style={styles.back}>
            <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
          </View>
        )}
      </View>
      <Text role="heading" variant="large" numberOfLines={1} style={styles.stackTitle}>
        {title}
      </Text>
      <View style={[styles.stackSide, styles.stackEnd, { minWidth: Math.max(sizes.touchTarget, actionsWidth) }]}>
        <Row gap={spacing.xs} onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
          {children}
        </Row>
      </View>
    </Row>
  );
}

export function SectionHeader({ title, detail, children }: HeaderProps & { detail?: string }) {
  return (
    <Row style={styles.section}>
      <Text role="heading" weight="bold" style={styles.sectionTitle}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { flexWrap: 'wrap', rowGap: 0, paddingTop: spacing.gap },
  pageTitle: { flexGrow: 1, paddingLeft: spacing.xs },
  // With no width of its own, a long subtitle wraps instead of pushing the actions onto a second line.
  pageSubtitle: { width: 0, minWidth: '100%' },
  pageActions: { maxWidth: '100%' },
  stack: { minHeight: 48 },
  stackSide: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  stackEnd: { justifyContent: 'flex-end' },
  stackTitle: { flexShrink: 1 },
  back: { marginLeft: -spacing.md },
  section: { paddingTop: spacing.gap, paddingHorizontal: spacing.xs },
  sectionTitle: { flex: 1 },
});

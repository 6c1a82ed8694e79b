import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type Tone, useTheme } from '@/config/theme';
import { useWindowClass } from '@/config/useWindowClass';

import { Card } from './Card';
import type { IconName } from '../primitives/Icon';
import { IconCircle } from '../primitives/pictures';
import { Text } from '../primitives/Text';

interface ActionTileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function ActionTile({ icon, tone, title, subtitle, isDisabled, isLoading, onPress }: ActionTileProps) {
  const { colors } = useTheme();
  const { isNarrow } = useWindowClass();
  return (
    <Card isDisabled={isDisabled} onPress={onPress} style={styles.action}>
      {isLoading ? (
        <ActivityIndicator color={colors.text} style={styles.spinner} />
      ) : (
        !isNarrow && <IconCircle icon={icon} tone={tone} />
      )}
      <View style={styles.actionText}>
        <Text weight="bold">{title}</Text>
        {!!subtitle && (
          // A disabled tile's subtitle gives the reason, which must stay legible when the tile is dimmed.
          <Text variant="caption" color={isDisabled ? 'text' : 'muted'}>
            {subtitle}
          </Text>
        )}
      </View>
    </Card>
  );
}

interface MetricTileProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  onPress?: () => void;
}

export function MetricTile({ label, value, valueColor, caption, onPress }: MetricTileProps) {
  return (
    <Card onPress={onPress} style={styles.metric}>
      <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Text variant="large" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {!!caption && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: 10 },
  spinner: { width: 40 },
  actionText: { flex: 1, gap: 2 },
  metric: { flexGrow: 1, gap: spacing.xs },
});

import { StyleSheet, View } from 'react-native';

import { radius, TONES, useTheme, type Tone } from '@/config/theme';

import { Text } from './Text';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Text variant="caption" weight="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.round, paddingHorizontal: 7, paddingVertical: 1 },
});

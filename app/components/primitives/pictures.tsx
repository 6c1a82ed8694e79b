import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { radius, TONES, useTheme, type Tone } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { useControlBackground } from './surface';
import { Text } from './Text';

const DERIVED_TONES = ['primary', 'info', 'success', 'warning'] as const;

function deriveTone(key: string): Tone {
  const checksum = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return DERIVED_TONES[checksum % DERIVED_TONES.length] ?? 'primary';
}

interface FrameProps {
  size: number;
  isRound?: boolean;
  tone?: Tone;
  children: ReactNode;
}

function Frame({ size, isRound = false, tone, children }: FrameProps) {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: isRound ? radius.round : radius.field },
        tone ? { backgroundColor: colors[TONES[tone].tint] } : controlBackground,
      ]}
    >
      {children}
    </View>
  );
}

function Initial({ name, tone, size, isRound }: { name: string; tone: Tone; size: number; isRound?: boolean }) {
  return (
    <Frame size={size} tone={tone} isRound={isRound}>
      <Text
        allowFontScaling={false}
        weight="bold"
        color={TONES[tone].color}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {[...name.trim()][0]?.toUpperCase()}
      </Text>
    </Frame>
  );
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: { icon: IconName; tone?: Tone; size?: number }) {
  return (
    <Frame size={size} tone={tone} isRound>
      <Icon name={icon} size={size / 2} color={tone === 'neutral' ? 'muted' : TONES[tone].color} />
    </Frame>
  );
}

export function IconSquare({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  return (
    <Frame size={36}>
      <Icon name={icon} size={20} color={TONES[tone].color} />
    </Frame>
  );
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return <Initial name={name} tone={deriveTone(name)} size={size} isRound />;
}

interface ProductPictureProps {
  name: string;
  /** An absolute URL. */
  uri?: string | null;
  categoryId?: string | null;
  size?: number;
  /** Leaves out the background behind the photo, for a product grid. */
  isFrameless?: boolean;
}

export function ProductPicture({ name, uri, categoryId, size = 52, isFrameless = false }: ProductPictureProps) {
  // Holds the URL instead of a flag, because a recycled list row receives other products.
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) {
    return <Initial name={name} tone={deriveTone(categoryId ?? '')} size={size} />;
  }
  const imageSize = isFrameless ? size : size - 8;
  const image = (
    <Image
      aria-hidden
      source={{ uri }}
      onError={() => setFailedUri(uri)}
      style={[styles.image, { width: imageSize, height: imageSize }]}
    />
  );
  return isFrameless ? image : <Frame size={size}>{image}</Frame>;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  image: { borderRadius: 8 },
});

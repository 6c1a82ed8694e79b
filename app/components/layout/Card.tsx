import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, radius, spacing } from '@/config/theme';

import { BrandGradient } from '../primitives/BrandGradient';
import { IsOnCardContext } from '../primitives/surface';
import { ContentColorContext } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

export interface CardProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'isDisabled'> {
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A View, or a button when it has `onPress`. */
export function OptionalTouchable({ onPress, onLongPress, isDisabled, ...props }: CardProps) {
  return onPress ? (
    <Touchable onPress={() => onPress()} onLongPress={onLongPress} isDisabled={isDisabled} {...props} />
  ) : (
    <View {...props} />
  );
}

export function Card({ isSelected, style, ...props }: CardProps & { isSelected?: boolean }) {
  const styles = useStyles();
  return (
    <IsOnCardContext value>
      <OptionalTouchable
        aria-selected={isSelected}
        style={[styles.card, isSelected && styles.selected, style]}
        {...props}
      />
    </IsOnCardContext>
  );
}

/** The gradient card. Text and icons inside it default to white. */
export function FeatureCard({ style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <OptionalTouchable style={[styles.feature, style]} {...props}>
      <BrandGradient />
      <ContentColorContext value="onPrimary">{children}</ContentColorContext>
    </OptionalTouchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.card,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: spacing.md - 1,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primaryText },
  feature: { backgroundColor: colors.primary, borderRadius: radius.feature, padding: 18, overflow: 'hidden' },
}));

import { Children, createContext, Fragment, isValidElement, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, spacing, type ColorName } from '@/config/theme';

import { SwitchIndicator, type SwitchProps } from '../controls/Switch';
import { OptionalTouchable, type CardProps } from '../layout/Card';
import { Icon, type IconName } from '../primitives/Icon';
import { IconSquare } from '../primitives/pictures';
import { IsOnCardContext } from '../primitives/surface';
import { Text } from '../primitives/Text';

const IsInGroupContext = createContext(false);

interface ListRowProps extends Omit<CardProps, 'children'> {
  title: string;
  subtitle?: string;
  subtitleLineLimit?: number;
  /** Shown in a square at the left. For anything else use `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** Follows the title. */
  badge?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** Text or a Badge below `value`. */
  detail?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** A card of its own, or one row of the enclosing ListGroup. */
export function ListRow({
  title,
  subtitle,
  subtitleLineLimit,
  icon,
  leading,
  badge,
  value,
  valueColor,
  detail,
  trailing,
  hasChevron,
  isDestructive,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const isInGroup = useContext(IsInGroupContext);
  const renderCaption = (caption: ReactNode, lineLimit?: number) =>
    typeof caption === 'string' && caption !== '' ? (
      <Text variant="caption" color="muted" numberOfLines={lineLimit}>
        {caption}
      </Text>
    ) : (
      caption || null
    );
  return (
    <IsOnCardContext value>
      <OptionalTouchable style={[styles.row, !isInGroup && styles.card, style]} {...props}>
        {icon ? <IconSquare icon={icon} tone={isDestructive ? 'danger' : 'primary'} /> : leading}
        <View style={styles.body}>
          <View style={styles.main}>
            <View style={styles.titleLine}>
              <Text weight="bold" color={isDestructive ? 'danger' : 'text'} numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              {badge}
            </View>
            {renderCaption(subtitle, subtitleLineLimit)}
          </View>
          {!!(value || detail) && (
            <View style={styles.end}>
              {!!value && (
                <Text variant="large" color={valueColor} align="right">
                  {value}
                </Text>
              )}
              {renderCaption(detail)}
            </View>
          )}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
      </OptionalTouchable>
    </IsOnCardContext>
  );
}

export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchProps & { hint?: string; icon?: IconName }) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={hint}
      icon={icon}
      trailing={<SwitchIndicator isOn={value} />}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    />
  );
}

/** One card with a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <IsInGroupContext value>
        <IsOnCardContext value>
          {Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))}
        </IsOnCardContext>
      </IsInGroupContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
  },
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  // A wide value moves below the title instead of leaving it less than its basis.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: 2 },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  title: { flexShrink: 1 },
  end: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
  group: { backgroundColor: colors.card, borderRadius: radius.group },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));

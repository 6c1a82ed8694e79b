import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useContext, type ComponentProps } from 'react';

import { useTheme, type ColorName } from '@/config/theme';

import { ContentColorContext } from './Text';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color }: IconProps) {
  const { colors } = useTheme();
  const contentColor = useContext(ContentColorContext);
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color ?? contentColor]} />;
}

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme, type ColorName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that has no theme name, such as one of MAP_COLORS. Overrides `color`. */
  colorValue?: string;
}

/** Decorative: the text or control around it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  colorValue,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colorValue ?? colors[color]}
    />
  );
}

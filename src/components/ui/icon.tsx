import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Path } from 'react-native-svg';

import { CUSTOM_ICON_PATHS, type CustomIconName, type IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICON_PATHS;
}

/** Hidden from screen readers: the surrounding text or control carries the meaning. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  if (!isCustomIcon(name)) {
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={CUSTOM_ICON_PATHS[name]} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}

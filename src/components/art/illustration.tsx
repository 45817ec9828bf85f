import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/icon';
import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ART_COLORS } from './art-colors';
import { CoachDrawing } from './coach-drawing';
import { PineTree } from './pine-tree';

const WIDTH = 248;
const HEIGHT = 156;
const SIGN = { left: 166, top: 56, size: 52 };

/** Each scene has a tone and the icon on its road sign. A scene without an icon has no sign. */
const SCENES = {
  road: { tone: 'primary', icon: null },
  service: { tone: 'maintenance', icon: 'construct' },
  log: { tone: 'campground', icon: 'book' },
  reports: { tone: 'primary', icon: 'bar-chart' },
  search: { tone: 'primary', icon: 'search' },
  wallet: { tone: 'expense', icon: 'card' },
  contacts: { tone: 'campground', icon: 'people' },
  documents: { tone: 'maintenance', icon: 'document-text' },
  camera: { tone: 'primary', icon: 'camera' },
  error: { tone: 'fuel', icon: 'warning' },
} as const satisfies Record<string, { tone: Tone; icon: IconName | null }>;

export type IllustrationName = keyof typeof SCENES;

/** The coach on a mountain road, for empty and error states. */
export function Illustration({ name }: { name: IllustrationName }) {
  const { colors } = useTheme();
  const { tone, icon } = SCENES[name];
  const toneColor = colors[tone];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={icon ? 128 : 190} cy={38} r={22} fill={colors.sun} opacity={0.25} />
        <Circle cx={icon ? 128 : 190} cy={38} r={15} fill={colors.sun} />
        <Path
          d="M0 84l32-28 16 14 30-38 44 52 26-18 30 22 36-40 34 32v76H0Z"
          fill={toneColor}
          opacity={0.2}
        />
        <Path d="M0 106l44-20 56 22 50-14 46 14 52-16v64H0Z" fill={toneColor} opacity={0.32} />
        <PineTree x={18} y={130} height={40} fill={ART_COLORS.nearRidge} />
        <PineTree x={234} y={130} height={30} fill={ART_COLORS.nearRidge} />
        {icon && (
          <Rect
            x={SIGN.left + SIGN.size / 2 - 2}
            y={100}
            width={4}
            height={30}
            fill={ART_COLORS.nearRidge}
          />
        )}
        <Rect y={128} width={WIDTH} height={28} fill={ART_COLORS.nearRidge} />
        <Path d="M4 145h248" stroke={ART_COLORS.roadLine} strokeWidth={2} strokeDasharray="16 12" />
        <CoachDrawing transform={`translate(${icon ? 42 : 72} 79) scale(0.6)`} />
      </Svg>
      {icon && (
        <View style={[styles.sign, { backgroundColor: toneColor, borderColor: colors.surface }]}>
          <Icon name={icon} size={26} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, overflow: 'hidden', borderRadius: radius.sheet },
  sign: {
    position: 'absolute',
    left: SIGN.left,
    top: SIGN.top,
    width: SIGN.size,
    height: SIGN.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.control,
  },
});

import { useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ART_COLORS } from './art-colors';
import { CoachDrawing } from './coach-drawing';
import { PineTree } from './pine-tree';

const STARS = [
  [36, 84],
  [88, 52],
  [304, 66],
  [352, 112],
  [248, 40],
  [24, 196],
  [334, 204],
  [212, 206],
] as const;
const TREES = [
  [20, 52],
  [50, 68],
  [350, 64],
  [375, 46],
] as const;

/** The first-run picture. It covers its box and crops the sky first. */
export function WelcomeScene({ style }: { style?: StyleProp<ViewStyle> }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 480"
        preserveAspectRatio="xMidYMax slice"
        style={{ position: 'absolute' }}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={ART_COLORS.skyTop} />
            <Stop offset="0.72" stopColor={ART_COLORS.skyMiddle} />
            <Stop offset="1" stopColor={ART_COLORS.skyHorizon} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={350} fill={`url(#${gradientId})`} />
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.2} fill={ART_COLORS.coachBody} opacity={0.55} />
        ))}
        <Circle cx={286} cy={292} r={58} fill={ART_COLORS.sun} opacity={0.14} />
        <Circle cx={286} cy={292} r={42} fill={ART_COLORS.sun} />
        <Path
          d="M0 318l58-60 34 30 56-68 70 94 46-28 52 38 74-52v130H0Z"
          fill={ART_COLORS.farRidge}
        />
        <Path d="M148 220l-17 21 11-3 7 9 6-10 10 6Z" fill={ART_COLORS.coachBody} opacity={0.55} />
        <Path d="M0 352l76-38 84 36 80-22 70 26 80-26v80H0Z" fill={ART_COLORS.nearRidge} />
        <Rect y={398} width={390} height={82} fill={ART_COLORS.ground} />
        {TREES.map(([x, height]) => (
          <PineTree key={x} x={x} y={402} height={height} fill={ART_COLORS.ground} />
        ))}
        <Path d="M0 432h390" stroke={ART_COLORS.roadLine} strokeWidth={3} strokeDasharray="26 20" />
        <CoachDrawing transform="translate(104 326)" />
      </Svg>
    </View>
  );
}

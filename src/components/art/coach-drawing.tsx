import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from './art-colors';

/** A motorhome in a 174 × 94 box, for use inside an `Svg`. */
export function CoachDrawing({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M11 8h138q13 0 17 13l6 22q2 7 2 14v15q0 8-8 8H8q-8 0-8-8V19Q0 8 11 8Z"
        fill={ART_COLORS.coachBody}
      />
      <Rect x={33} width={27} height={9} rx={3} fill={ART_COLORS.coachTrim} />
      <Rect x={95} width={27} height={9} rx={3} fill={ART_COLORS.coachTrim} />
      <Path d="M0 59q62-19 174-3v8Q66 50 0 68Z" fill={ART_COLORS.coachStripe} />
      <G fill={ART_COLORS.coachWindow}>
        <Rect x={12} y={20} width={28} height={19} rx={4} />
        <Rect x={49} y={20} width={40} height={19} rx={4} />
        <Rect x={100} y={20} width={18} height={25} rx={4} />
        <Path d="M133 19h18q6 0 8 6l6 20h-32q-4 0-4-4V23q0-4 4-4Z" />
      </G>
      <Rect x={167} y={67} width={7} height={5} rx={2} fill={ART_COLORS.roadLine} />
      {[38, 138].map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={80} r={14} fill={ART_COLORS.tire} />
          <Circle cx={centerX} cy={80} r={6} fill={ART_COLORS.coachTrim} />
        </G>
      ))}
    </G>
  );
}

import { Path } from 'react-native-svg';

interface PineTreeProps {
  /** The coordinates of the base of the trunk. */
  x: number;
  y: number;
  height: number;
  fill: string;
}

export function PineTree({ x, y, height, fill }: PineTreeProps) {
  return (
    <Path
      d="M0-100 15-66H8l15 30h-9l16 28H4v10h-8V-8h-26l16-28h-9l15-30h-7Z"
      transform={`translate(${x} ${y}) scale(${height / 100})`}
      fill={fill}
    />
  );
}

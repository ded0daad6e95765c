import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

interface SvgGradientProps {
  id: string;
  colors: readonly string[];
  /** Side of the square that the gradient crosses, in the units of the parent `Svg`. */
  size: number;
}

/** Defines a diagonal gradient that siblings reference as `url(#id)`. */
export function SvgGradient({ id, colors, size }: SvgGradientProps): ReactElement {
  // Artwork leaves the corners of its square empty, so the outer stops are inset.
  const start = size * 0.1;
  const end = size * 0.9;
  return (
    <Defs>
      <LinearGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={start}
        y1={start}
        x2={end}
        y2={end}>
        {colors.map((color, index) => (
          <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}

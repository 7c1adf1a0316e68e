import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColorScheme } from '../design';
import { LANDSCAPE_PALETTES, SKY_GRADIENTS } from '../design/illustration.config';

export type LandscapeSubject = 'trail' | 'tent' | 'forest';

interface LandscapeProps {
  subject: LandscapeSubject;
  /** Selects the sky and the direction, so that neighbors in a list differ. */
  variant?: number;
}

// x, y of the base, and scale.
const TREES: [number, number, number][] = [
  [34, 196, 1.3],
  [56, 204, 1],
  [118, 206, 1.15],
  [136, 214, 0.8],
  [286, 160, 0.6],
  [299, 163, 0.8],
  [352, 200, 1.1],
  [376, 208, 1.45],
];
const FOREST_TREES: [number, number, number][] = [
  [160, 186, 0.8],
  [178, 196, 1.05],
  [198, 186, 0.7],
  [86, 180, 0.8],
];

/** An illustration that covers its parent. It depicts no real location. */
export function Landscape({ subject, variant = 0 }: LandscapeProps): ReactNode {
  const gradientId = useId();
  const colorScheme = useColorScheme();
  const palette = LANDSCAPE_PALETTES[colorScheme];
  const skies = SKY_GRADIENTS[colorScheme];
  const [skyTop, skyBottom] = skies[variant % skies.length] ?? [];
  const trees = subject === 'forest' ? [...FOREST_TREES, ...TREES] : TREES;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 240"
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={skyTop} />
          <Stop offset="0.65" stopColor={skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width="400" height="240" fill={`url(#${gradientId})`} />
      <G transform={variant % 2 === 0 ? undefined : 'translate(400 0) scale(-1 1)'}>
        <Circle cx="256" cy="64" r="16" fill={palette.sun} />
        <Path
          d="M0 128L38 92L66 116L104 84L150 130L250 120L288 94L322 122L358 86L400 124V240H0Z"
          fill={palette.farRidge}
        />
        <Path d="M40 180L140 84L156 98L184 50L222 104L242 90L350 180Z" fill={palette.mountain} />
        <Path d="M184 50L222 104L242 90L350 180H206L190 128L196 98Z" fill={palette.mountainShade} />
        <Path d="M184 50L203 77L192 73L186 82L178 72L168 78Z" fill={palette.snow} />
        <Path d="M0 160Q90 138 190 160T400 150V240H0Z" fill={palette.meadow} />
        <Ellipse cx="256" cy="180" rx="54" ry="13" fill={palette.lake} />
        <Path
          d="M230 177H256M250 184H282"
          stroke={palette.snow}
          strokeWidth="2"
          strokeLinecap="round"
        />
        <Path d="M0 190Q110 184 200 206T400 196V240H0Z" fill={palette.foreground} />
        {subject === 'trail' && (
          <Path
            d="M198 226C150 214 140 196 166 180S196 156 174 140S166 118 174 102"
            fill="none"
            stroke={palette.snow}
            strokeWidth="3"
            strokeLinecap="round"
            strokeDasharray="0.1 7"
          />
        )}
        {subject === 'tent' && (
          <G>
            <Path d="M168 164H196L220 202H146Z" fill={palette.tentShade} />
            <Path d="M168 164L192 202H144Z" fill={palette.tent} />
            <Path d="M168 178L178 202H158Z" fill={palette.tree} />
          </G>
        )}
        {trees.map(([x, y, scale]) => (
          <Path
            key={x}
            transform={`translate(${x} ${y}) scale(${scale})`}
            d="M0 -40L9 -24H5L13 -12H8L16 0H2V5H-2V0H-16L-8 -12H-13L-5 -24H-9Z"
            fill={palette.tree}
          />
        ))}
      </G>
    </Svg>
  );
}

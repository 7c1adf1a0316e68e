import { Fragment, type ReactNode, useMemo } from 'react';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { buildGradeBands, computeTicks } from './profileGeometry';
import { fixedColors, fontFamilies, useColors } from '../../design';
import type { Size } from '../../hooks/useLayoutSize';
import { interpolateElevation } from '../../track';
import { DISTANCE_UNITS, formatWholeNumber, HEIGHT_UNITS, useUnits } from '../../units';

export const PLOT_INSETS = { left: 44, right: 8, top: 10, bottom: 22 };
// A flat walk stays flat instead of being stretched to the chart's height.
const MIN_ELEVATION_RANGE_M = 100;
// The rest of the distance axis is left to the label of its end.
const MAX_TICK_FRACTION = 0.78;

interface ProfileChartProps {
  size: Size;
  elevationsM: number[];
  lengthM: number;
  startM: number;
  markerFraction: number | null;
}

/** The axes, grade bands and marker of an elevation profile. */
export function ProfileChart({
  size,
  elevationsM,
  lengthM,
  startM,
  markerFraction,
}: ProfileChartProps): ReactNode {
  const colors = useColors();
  const { unitSystem, formatDistance } = useUnits();
  const bands = useMemo(() => buildGradeBands(elevationsM, lengthM), [elevationsM, lengthM]);

  const drawnElevationsM = bands.flatMap(({ points }) =>
    points.map(({ elevationM }) => elevationM),
  );
  const lowestM = Math.min(...drawnElevationsM);
  const rangeM = Math.max(Math.max(...drawnElevationsM) - lowestM, MIN_ELEVATION_RANGE_M);
  const [floorM, ceilingM] = [lowestM - rangeM * 0.12, lowestM + rangeM];
  const baselineY = size.height - PLOT_INSETS.bottom;
  const getX = (fraction: number): number =>
    PLOT_INSETS.left + fraction * (size.width - PLOT_INSETS.left - PLOT_INSETS.right);
  const getY = (elevationM: number): number =>
    baselineY - ((elevationM - floorM) / (ceilingM - floorM)) * (baselineY - PLOT_INSETS.top);

  const heightUnit = HEIGHT_UNITS[unitSystem];
  const distanceUnit = DISTANCE_UNITS[unitSystem];
  const start = startM / distanceUnit.meters;
  const length = lengthM / distanceUnit.meters;
  const labelProps = { fontFamily: fontFamilies.regular, fontSize: 12, fill: colors.textSecondary };

  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      {computeTicks(floorM / heightUnit.meters, ceilingM / heightUnit.meters, 5).map((tick) => {
        const y = getY(tick * heightUnit.meters);
        return (
          <Fragment key={tick}>
            <Line x1={getX(0)} x2={getX(1)} y1={y} y2={y} stroke={colors.hairline} />
            <SvgText {...labelProps} x={getX(0) - 5} y={y + 4} textAnchor="end">
              {formatWholeNumber(tick)}
            </SvgText>
          </Fragment>
        );
      })}
      {bands.map(({ color, points }, index) => {
        const line = `M${points.map(({ fraction, elevationM }) => `${getX(fraction).toFixed(1)} ${getY(elevationM).toFixed(1)}`).join('L')}`;
        return (
          <Fragment key={index}>
            <Path
              d={`${line}V${baselineY}H${getX(points[0]?.fraction ?? 0)}Z`}
              fill={colors[color]}
              fillOpacity={0.36}
            />
            <Path
              d={line}
              fill="none"
              stroke={colors[color]}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Fragment>
        );
      })}
      {computeTicks(start, start + length * MAX_TICK_FRACTION, 4).map((tick) => (
        <SvgText
          key={tick}
          {...labelProps}
          x={getX((tick - start) / length)}
          y={size.height - 5}
          textAnchor="middle"
        >
          {String(tick)}
        </SvgText>
      ))}
      <SvgText {...labelProps} x={size.width} y={size.height - 5} textAnchor="end">
        {formatDistance(startM + lengthM)}
      </SvgText>
      {markerFraction !== null && (
        <>
          <Line
            x1={getX(markerFraction)}
            x2={getX(markerFraction)}
            y1={0}
            y2={baselineY}
            stroke={colors.text}
          />
          <Circle
            cx={getX(markerFraction)}
            cy={getY(interpolateElevation(elevationsM, markerFraction))}
            r={6}
            fill={colors.secondary}
            stroke={fixedColors.white}
            strokeWidth={2.5}
          />
        </>
      )}
    </Svg>
  );
}

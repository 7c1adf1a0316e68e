import type { ColorName } from '../../design';
import { interpolateElevation } from '../../track';

export const GRADE_CLASSES: { label: string; maxGrade: number; color: ColorName }[] = [
  { label: 'Under 10%', maxGrade: 0.1, color: 'gradeGentle' },
  { label: '10–20%', maxGrade: 0.2, color: 'gradeModerate' },
  { label: 'Over 20%', maxGrade: Infinity, color: 'gradeSteep' },
];

const MAX_BAND_COUNT = 64;
const MAX_POINTS_PER_BAND = 6;

interface GradeBand {
  color: ColorName;
  points: { fraction: number; elevationM: number }[];
}

function countBands(elevationsM: number[]): number {
  return Math.min(Math.ceil((elevationsM.length - 1) / 3), MAX_BAND_COUNT);
}

/** Returns the distance that each grade is a mean over. */
export function computeGradeSpanM(elevationsM: number[], lengthM: number): number {
  return lengthM / countBands(elevationsM);
}

/** Returns the absolute mean grade of the band that holds `fraction`. */
export function computeGrade(elevationsM: number[], lengthM: number, fraction: number): number {
  const bandCount = countBands(elevationsM);
  const bandIndex = Math.min(Math.floor(fraction * bandCount), bandCount - 1);
  const riseM =
    interpolateElevation(elevationsM, (bandIndex + 1) / bandCount) -
    interpolateElevation(elevationsM, bandIndex / bandCount);
  return Math.abs(riseM) / computeGradeSpanM(elevationsM, lengthM);
}

/** Splits the profile into runs of one grade class. */
export function buildGradeBands(elevationsM: number[], lengthM: number): GradeBand[] {
  const bandCount = countBands(elevationsM);
  const bands: GradeBand[] = [];
  for (let bandIndex = 0; bandIndex < bandCount; bandIndex++) {
    const grade = computeGrade(elevationsM, lengthM, (bandIndex + 0.5) / bandCount);
    const color = GRADE_CLASSES.find(({ maxGrade }) => grade < maxGrade)?.color ?? 'gradeGentle';
    const points = Array.from({ length: MAX_POINTS_PER_BAND + 1 }, (_, pointIndex) => {
      const fraction = (bandIndex + pointIndex / MAX_POINTS_PER_BAND) / bandCount;
      return { fraction, elevationM: interpolateElevation(elevationsM, fraction) };
    });
    const previousBand = bands.at(-1);
    if (previousBand?.color === color) previousBand.points.push(...points);
    else bands.push({ color, points });
  }
  return bands;
}

/** Returns round values between `min` and `max`, at most `maxStepCount` steps apart in all. */
export function computeTicks(min: number, max: number, maxStepCount: number): number[] {
  const minStep = (max - min) / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(6)),
  );
}

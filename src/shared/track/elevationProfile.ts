/** Returns the elevation at `fraction` of the way along evenly spaced `elevationsM`. */
export function interpolateElevation(elevationsM: number[], fraction: number): number {
  const position = Math.min(Math.max(fraction, 0), 1) * (elevationsM.length - 1);
  const lowerM = elevationsM[Math.floor(position)] ?? 0;
  const upperM = elevationsM[Math.ceil(position)] ?? 0;
  return lowerM + (upperM - lowerM) * (position % 1);
}

import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapPalette } from './palette.config';

// An offline pack downloads every glyph range of every font stack, so there are only two.
export const MAP_FONTS = { bold: ['sans-bold'], italic: ['sans-italic'] };

/** Interpolates linearly between `[zoom, value]` stops. */
export function interpolateByZoom(...stops: [number, number | string][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as ExpressionSpecification;
}

export function matchProperty(property: string, values: string[]): ExpressionSpecification {
  return [
    'any',
    ...values.map((value): ExpressionSpecification => ['==', ['get', property], value]),
  ];
}

/** Formats a whole number below 1,000,000 with a thousands comma. */
export function formatThousands(value: ExpressionSpecification): ExpressionSpecification {
  // Adding 1000 and dropping the first digit pads the remainder with zeros.
  const remainder: ExpressionSpecification = [
    'slice',
    ['to-string', ['+', 1000, ['%', value, 1000]]],
    1,
  ];
  return [
    'case',
    ['<', value, 1000],
    ['to-string', value],
    ['concat', ['to-string', ['floor', ['/', value, 1000]]], ',', remainder],
  ];
}

export function buildLabelPaint(
  color: string,
  palette: MapPalette,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.4 };
}

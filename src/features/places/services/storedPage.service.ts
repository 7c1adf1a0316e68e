import { decode, encode } from '@googlemaps/polyline-codec';

import type { Place } from '../types';

type Geometry = Place['geometry'];

/** Encoded polylines of [lon, lat]. They keep the API's 5 decimals in about a tenth of the space. */
type StoredGeometry =
  | Geometry
  | { type: 'EncodedLineString'; polyline: string }
  | { type: 'EncodedMultiLineString'; polylines: string[] };

function encodeGeometry(geometry: Geometry): StoredGeometry {
  switch (geometry.type) {
    case 'LineString':
      return { type: 'EncodedLineString', polyline: encode(geometry.coordinates) };
    case 'MultiLineString':
      return {
        type: 'EncodedMultiLineString',
        polylines: geometry.coordinates.map((line) => encode(line)),
      };
    default:
      return geometry;
  }
}

function decodeGeometry(geometry: StoredGeometry): Geometry {
  switch (geometry.type) {
    case 'EncodedLineString':
      return { type: 'LineString', coordinates: decode(geometry.polyline) };
    case 'EncodedMultiLineString':
      return {
        type: 'MultiLineString',
        coordinates: geometry.polylines.map((polyline) => decode(polyline)),
      };
    default:
      return geometry;
  }
}

export function serializePage(page: Place): string {
  return JSON.stringify({ ...page, geometry: encodeGeometry(page.geometry) });
}

export function parsePage(content: string): Place {
  const page = JSON.parse(content);
  return { ...page, geometry: decodeGeometry(page.geometry) };
}

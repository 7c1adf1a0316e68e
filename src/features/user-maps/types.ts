import type { LocalRecord } from '@/shared/sync';

export type UserMap = LocalRecord<'userMap'>;
export type MapFeature = LocalRecord<'mapFeature'>;
export type FeatureGeometry = MapFeature['geometry'];
export type ShapeType = FeatureGeometry['type'];

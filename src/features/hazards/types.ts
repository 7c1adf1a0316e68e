import type { Schemas } from '@/shared/api';

export type Hazard = Schemas['Hazard'];
export type HazardKind = Hazard['kind'];
export type Finding = Schemas['Finding'];
export type FeedStatus = Schemas['FeedStatus'];
export type HazardReport = Schemas['HazardReport'];
export type Forecast = Schemas['Forecast'];

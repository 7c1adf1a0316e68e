import type { LonLat } from '@/shared/geo/coordinates';
import type { LocalRecord } from '@/shared/sync';

export type LiveShare = LocalRecord<'liveShare'>;
export type CheckIn = LocalRecord<'checkIn'>;
export type MessengerKind = NonNullable<LiveShare['messengerKind']>;

export interface SharedRoute {
  name: string;
  placeId: string | null;
  /** Empty for the whole route of the place. */
  lines: LonLat[][];
  lengthM: number | null;
  estMinutes: number | null;
}

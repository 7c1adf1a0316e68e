import type { Place } from '@/features/places';

export type ReviewedPlace = Pick<Place, 'id' | 'name'>;

import type { IconName, LandscapeSubject } from '@/shared/components';

import type { CampgroundType, Difficulty, PlaceKind, Trail } from './types';

export const PLACE_KINDS: PlaceKind[] = ['trail', 'campground', 'park', 'longtrail'];

export const KIND_DISPLAY: Record<
  PlaceKind,
  { title: string; noun: string; icon: IconName; subject: LandscapeSubject }
> = {
  trail: { title: 'Trails', noun: 'trail', icon: 'hiking', subject: 'trail' },
  campground: { title: 'Campgrounds', noun: 'campground', icon: 'tent', subject: 'tent' },
  park: { title: 'Parks', noun: 'park', icon: 'pine-tree', subject: 'forest' },
  longtrail: {
    title: 'Long trails',
    noun: 'long trail',
    icon: 'map-marker-path',
    subject: 'trail',
  },
};

export const DIFFICULTIES: Difficulty[] = ['easy', 'moderate', 'hard', 'strenuous'];
export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  moderate: 'Moderate',
  hard: 'Hard',
  strenuous: 'Strenuous',
};

export const CAMPGROUND_TYPES: CampgroundType[] = ['reservable', 'first_come', 'dispersed'];
export const CAMPGROUND_TYPE_LABELS: Record<CampgroundType, string> = {
  reservable: 'Reservable',
  first_come: 'First come',
  dispersed: 'Dispersed',
};

export const ROUTE_TYPE_DISPLAY: Record<Trail['routeType'], { label: string; icon: IconName }> = {
  out_and_back: { label: 'Out and back', icon: 'swap-horizontal' },
  loop: { label: 'Loop', icon: 'autorenew' },
  one_way: { label: 'One way', icon: 'ray-start-arrow' },
};

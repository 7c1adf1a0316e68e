import type { RecordKind } from './types';

/** Queues send independently, so that neither a photo nor a backlog of edits delays a check-in. */
export type QueueName = 'liveShare' | 'edits' | 'photos';

interface Resource {
  path: string;
  queue: QueueName;
  /** What the user calls a record of this kind. */
  label: string;
  /** The fields that can hold the id of the record's parent. */
  parentKindsByField?: Record<string, RecordKind>;
}

export const RESOURCES: Record<RecordKind, Resource> = {
  profile: { path: 'profiles', queue: 'edits', label: 'Account settings' },
  bookmark: { path: 'bookmarks', queue: 'edits', label: 'Bookmark' },
  review: { path: 'reviews', queue: 'edits', label: 'Review' },
  reviewReport: { path: 'review-reports', queue: 'edits', label: 'Report of a review' },
  userMap: { path: 'user-maps', queue: 'edits', label: 'Map' },
  mapFeature: {
    path: 'map-features',
    queue: 'edits',
    label: 'Marker or area',
    parentKindsByField: { mapId: 'userMap' },
  },
  watch: { path: 'watches', queue: 'edits', label: 'Cancellation alert' },
  liveShare: { path: 'live-shares', queue: 'liveShare', label: 'Shared hike' },
  checkIn: {
    path: 'check-ins',
    queue: 'liveShare',
    label: 'Check-in',
    parentKindsByField: { shareId: 'liveShare' },
  },
  photo: {
    path: 'photos',
    queue: 'photos',
    label: 'Photo',
    parentKindsByField: { reviewId: 'review', featureId: 'mapFeature' },
  },
};

export const RECORD_KINDS = Object.keys(RESOURCES) as RecordKind[];

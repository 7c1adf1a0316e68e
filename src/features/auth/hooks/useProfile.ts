import { type LocalRecord, type Mutation, type RecordData, useRecords } from '@/shared/sync';

export const DEFAULT_DISPLAY_NAME = 'Tarnway hiker';

export function useProfile(): LocalRecord<'profile'> | undefined {
  return useRecords('profile').data?.[0];
}

export function buildProfileMutation(fields: Partial<RecordData<'profile'>>): Mutation {
  return { kind: 'profile', id: 'me', operation: 'update', fields };
}

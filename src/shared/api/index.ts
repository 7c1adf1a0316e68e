import type { components, operations } from './schema.generated';

export * from './apiClient';
export * from './errors';
export * from './localFallback';
export * from './queryClient';

export type Schemas = components['schemas'];
export type QueryParameters<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

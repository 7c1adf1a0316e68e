import type { AccountServices, CoreServices } from '@/shared/services';

export function createFakeAccountServices(_core: CoreServices) {
  return {} satisfies AccountServices;
}

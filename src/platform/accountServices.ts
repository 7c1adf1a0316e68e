import type { AccountServices, CoreServices } from '@/shared/services';

export function createAccountServices(_core: CoreServices): AccountServices {
  return {};
}

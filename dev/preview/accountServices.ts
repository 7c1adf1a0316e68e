import type { AccountServices, CoreServices } from '@/shared/services';

export function createPreviewAccountServices(_core: CoreServices): AccountServices {
  return {};
}

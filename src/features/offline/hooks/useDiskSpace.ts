import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/shared/services';

/** Reads the phone's storage, and again whenever `refreshKey` changes. */
export function useDiskSpace(
  refreshKey?: number,
): { freeBytes: number; totalBytes: number } | undefined {
  const { files } = useServices();
  return useQuery({
    queryKey: ['diskSpace', refreshKey],
    queryFn: files.getDiskSpace,
    staleTime: 0,
    placeholderData: (previous) => previous,
  }).data;
}

import { useQuery } from '@tanstack/react-query';

import { useForegroundEffect } from '../useForegroundEffect';
import { useServices } from '../useServices';

/** Returns the free disk space, or `Infinity` while it is unknown. Rereads it on foreground. */
export function useAvailableByteCount(): number {
  const { fileStore } = useServices();
  const query = useQuery({
    queryKey: ['availableByteCount'],
    queryFn: () => fileStore.getAvailableByteCount(),
    staleTime: 0,
    gcTime: 0,
  });
  useForegroundEffect(() => void query.refetch());
  return query.data ?? Infinity;
}

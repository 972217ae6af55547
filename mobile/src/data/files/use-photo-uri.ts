import type { FileKind, FileOwner } from '@godwit/core/files';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useData } from '../context';

const RETRIES = 3;

/**
 * An address that an image can show a photo from, loaded while the caller is mounted.
 * There is none while it loads, or while the file is neither on this device nor within reach.
 */
export function usePhotoUri(photo: FileOwner | undefined, kind: FileKind): string | undefined {
  const { files } = useData();
  const file = useStore(
    files.state,
    useShallow(({ named, held }) =>
      named.get(photo?.id ?? '')?.find((one) => one.kind === kind && (one.path || held.has(one.name))),
    ),
  );
  return useQuery({
    queryKey: ['photo', file?.name],
    queryFn: file ? ({ signal }) => files.uriOf(file, signal) : skipToken,
    staleTime: Infinity,
    retry: RETRIES,
    refetchOnReconnect: true,
  }).data;
}

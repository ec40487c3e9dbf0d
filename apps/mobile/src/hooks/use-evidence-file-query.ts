import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Evidence } from '@tramo/domain/schemas';
import { downloadFile } from '../services/api/download-file';
import type { LocalFile } from '../services/device/types';

export function useEvidenceFileQuery(evidence: Evidence): UseQueryResult<LocalFile> {
  return useQuery({
    queryKey: ['agreements', 'evidence', evidence.id],
    queryFn: () => downloadFile(evidence.fileUrl, { name: evidence.fileName, mimeType: evidence.mime }),
    staleTime: 'static',
    // The system can purge the cache directory between launches, which would leave a dangling URI.
    meta: { persist: false },
    networkMode: 'always',
  });
}

import type { ReactNode } from 'react';
import { isFileExpired, type StagedEvidence } from '../../agreements/statement-draft';
import { useFormat } from '../../hooks/use-format';
import { IconButton, ListRow } from '../ui';
import { getFileIcon } from './file-types';

interface StagedFileRowProps {
  file: StagedEvidence;
  now: Date;
  onRemove: () => void;
}

export function StagedFileRow({ file, now, onRemove }: StagedFileRowProps): ReactNode {
  const { formatFileSize } = useFormat();
  const isExpired = isFileExpired(file, now);
  return (
    <ListRow
      icon={getFileIcon(file.mime)}
      tone={isExpired ? 'danger' : 'accent'}
      title={file.fileName}
      subtitle={isExpired ? 'Expired before it was sent' : formatFileSize(file.sizeBytes)}
      trailing={
        <IconButton icon="close" variant="inset" label={`Remove ${file.fileName}`} onPress={onRemove} />
      }
    />
  );
}

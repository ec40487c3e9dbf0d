import { MAX_EVIDENCE_BYTES } from '@tramo/domain';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../hooks/use-format';
import type { EvidenceSource } from '../../services/device/types';
import { removeStagedEvidence, startUpload } from '../../services/evidence-uploads';
import { pickEvidence } from '../../services/pick-evidence';
import { useStatementDraft } from '../../stores/statement-draft-store';
import { useUploads } from '../../stores/upload-store';
import { Chip, ChipRow, FieldMessage, RowGroup, SectionLabel, type IconName } from '../ui';
import { StagedFileRow } from './staged-file-row';
import { UploadRow } from './upload-row';

const SOURCES: { source: EvidenceSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'photos', label: 'Photos', icon: 'images-outline' },
  { source: 'pdf', label: 'PDF', icon: 'document-outline' },
];

interface EvidenceFieldProps {
  milestoneId: string;
  draftKey: string;
  maxFileCount: number;
  now: Date;
}

export function EvidenceField({ milestoneId, draftKey, maxFileCount, now }: EvidenceFieldProps): ReactNode {
  const { formatFileSize } = useFormat();
  const { evidence } = useStatementDraft(draftKey);
  const uploads = useUploads(draftKey);
  const [pickErrors, setPickErrors] = useState<string[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const fileCount = evidence.length + uploads.length;
  const isFull = fileCount >= maxFileCount;

  async function addFiles(source: EvidenceSource): Promise<void> {
    setIsPicking(true);
    const { files, errors } = await pickEvidence(source, maxFileCount - fileCount);
    files.forEach((file) => startUpload({ milestoneId, draftKey, file }));
    setPickErrors(errors);
    setIsPicking(false);
  }

  return (
    <>
      <SectionLabel>
        {fileCount > 0 ? `Evidence · ${fileCount} of ${maxFileCount}` : 'Evidence · optional'}
      </SectionLabel>
      {fileCount > 0 && (
        <RowGroup>
          {evidence.map((file) => (
            <StagedFileRow
              key={file.id}
              file={file}
              now={now}
              onRemove={() => removeStagedEvidence(draftKey, file.id)}
            />
          ))}
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </RowGroup>
      )}
      <ChipRow>
        {SOURCES.map(({ source, ...chip }) => (
          <Chip key={source} {...chip} isDisabled={isFull || isPicking} onPress={() => addFiles(source)} />
        ))}
      </ChipRow>
      <FieldMessage
        error={pickErrors.join('\n')}
        hint={
          isFull
            ? 'Remove a file to add another.'
            : `Up to ${maxFileCount} images or PDFs, ${formatFileSize(MAX_EVIDENCE_BYTES)} each.`
        }
      />
    </>
  );
}

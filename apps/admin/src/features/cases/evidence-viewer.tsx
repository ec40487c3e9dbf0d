import type { Evidence } from '@tramo/domain/schemas';
import { clsx } from 'clsx';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import {
  IoChevronBack,
  IoChevronForward,
  IoContractOutline,
  IoDownloadOutline,
  IoExpandOutline,
} from 'react-icons/io5';
import { CopyButton } from '../../components/copy-button.tsx';
import { QueryContent } from '../../components/query-content.tsx';
import { Dialog, IconButton, Row, Skeleton, Text } from '../../components/ui/index.ts';
import { formatFileSize, shortenHash } from '../../format.ts';
import { BlobImage } from './blob-image.tsx';
import styles from './evidence.module.css';
import { useEvidenceFileQuery } from './queries.ts';

const PdfPages = lazy(() => import('./pdf-pages.tsx'));
const SKELETON_HEIGHTS = [480];

function downloadBlob(blob: Blob, fileName: string): void {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

interface EvidenceViewerProps {
  files: Evidence[];
  index: number;
  /** Called with null to close the viewer. */
  onIndexChange: (index: number | null) => void;
}

export function EvidenceViewer({ files, index, onIndexChange }: EvidenceViewerProps): ReactNode {
  const file = files[index];
  if (!file) throw new RangeError(`index must be below ${files.length}, got ${index}`);
  const query = useEvidenceFileQuery(file.id);
  const [isActualSize, setIsActualSize] = useState(false);
  const isPdf = file.mime === 'application/pdf';

  return (
    <Dialog size="large" title={file.fileName} onClose={() => onIndexChange(null)}>
      <div key={file.id} role="region" aria-label="File content" tabIndex={0} className={styles.viewport}>
        <QueryContent query={query} contentName="this file" skeletonHeights={SKELETON_HEIGHTS}>
          {(blob) =>
            isPdf ? (
              <Suspense fallback={<Skeleton heights={SKELETON_HEIGHTS} />}>
                <PdfPages blob={blob} />
              </Suspense>
            ) : (
              <BlobImage
                blob={blob}
                alt={file.fileName}
                className={clsx(styles.image, !isActualSize && styles.fitted)}
              />
            )
          }
        </QueryContent>
      </div>
      <Row isJustified canWrap gap="small">
        <Text variant="caption">
          File {index + 1} of {files.length} · {formatFileSize(file.sizeBytes)} · SHA-256{' '}
          <CopyButton value={file.sha256}>{shortenHash(file.sha256)}</CopyButton>
        </Text>
        <Row gap="none">
          {!isPdf && (
            <IconButton
              icon={isActualSize ? IoContractOutline : IoExpandOutline}
              label={isActualSize ? 'Fit to window' : 'Show actual size'}
              onClick={() => setIsActualSize(!isActualSize)}
            />
          )}
          <IconButton
            icon={IoDownloadOutline}
            label="Download"
            disabled={!query.data}
            onClick={() => query.data && downloadBlob(query.data, file.fileName)}
          />
          {files.length > 1 && (
            <>
              <IconButton
                icon={IoChevronBack}
                label="Previous file"
                onClick={() => onIndexChange((index + files.length - 1) % files.length)}
              />
              <IconButton
                icon={IoChevronForward}
                label="Next file"
                onClick={() => onIndexChange((index + 1) % files.length)}
              />
            </>
          )}
        </Row>
      </Row>
    </Dialog>
  );
}

import type { Evidence } from '@tramo/domain/schemas';
import { type ReactNode, useState } from 'react';
import type { IconType } from 'react-icons';
import { IoDocumentTextOutline, IoImageOutline } from 'react-icons/io5';
import { BlobImage } from './blob-image.tsx';
import styles from './evidence.module.css';
import { EvidenceViewer } from './evidence-viewer.tsx';
import { useEvidenceFileQuery } from './queries.ts';

function FileLabel({ icon: Icon, file }: { icon: IconType; file: Evidence }): ReactNode {
  return (
    <>
      <Icon aria-hidden size={26} />
      <span className={styles.fileName}>{file.fileName}</span>
    </>
  );
}

function Thumbnail({ file }: { file: Evidence }): ReactNode {
  const blob = useEvidenceFileQuery(file.id).data;
  return blob ? <BlobImage blob={blob} alt="" /> : <FileLabel icon={IoImageOutline} file={file} />;
}

export function EvidenceGallery({ files }: { files: Evidence[] }): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (files.length === 0) return null;
  return (
    <div className={styles.gallery}>
      {files.map((file, index) => (
        <button
          key={file.id}
          type="button"
          className={styles.tile}
          aria-label={`Open ${file.fileName}`}
          title={file.fileName}
          onClick={() => setOpenIndex(index)}
        >
          {file.mime === 'application/pdf' ? (
            <FileLabel icon={IoDocumentTextOutline} file={file} />
          ) : (
            <Thumbnail file={file} />
          )}
        </button>
      ))}
      {openIndex !== null && <EvidenceViewer files={files} index={openIndex} onIndexChange={setOpenIndex} />}
    </div>
  );
}

import 'react-pdf/dist/Page/TextLayer.css';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { type ReactNode, useState } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { Document, Page, pdfjs } from 'react-pdf';
import { Button, EmptyState } from '../../components/ui/index.ts';
import styles from './evidence.module.css';

pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;

/** vite.config.ts copies the resources here. */
const RESOURCES_URL = `${import.meta.env.BASE_URL}assets/pdfjs-${pdfjs.version}`;
const PDF_OPTIONS = {
  cMapUrl: `${RESOURCES_URL}/cmaps/`,
  standardFontDataUrl: `${RESOURCES_URL}/standard_fonts/`,
  wasmUrl: `${RESOURCES_URL}/wasm/`,
  // The Content-Security-Policy forbids WebAssembly, so PDF.js uses its JavaScript image decoders.
  useWasm: false,
};
/** Each rendered page holds a canvas, and a small file can have thousands of pages. */
const PAGE_BATCH_SIZE = 5;
const MAX_PAGE_WIDTH = 820;
/** The horizontal margins and padding of the viewer in a narrow window. */
const VIEWER_INSET = 96;

const unreadableState = (
  <EmptyState role="alert" icon={IoDocumentTextOutline} title="This PDF can’t be shown">
    It is damaged or protected by a password. You can still download it.
  </EmptyState>
);

/** Draws the pages on canvases. The PDF's scripts, forms and links stay inactive. */
export default function PdfPages({ blob }: { blob: Blob }): ReactNode {
  const [pageLimit, setPageLimit] = useState(PAGE_BATCH_SIZE);
  const [isEncrypted, setIsEncrypted] = useState(false);
  if (isEncrypted) return unreadableState;

  return (
    <Document
      file={blob}
      options={PDF_OPTIONS}
      suspense={false}
      className={styles.pdfDocument}
      loading={null}
      error={unreadableState}
      onPassword={() => setIsEncrypted(true)}
    >
      {({ pdf }) => (
        <>
          {Array.from({ length: Math.min(pdf.numPages, pageLimit) }, (_, pageIndex) => (
            <Page
              key={pageIndex}
              pageIndex={pageIndex}
              width={Math.min(MAX_PAGE_WIDTH, window.innerWidth - VIEWER_INSET)}
              loading={null}
              renderAnnotationLayer={false}
            />
          ))}
          {pdf.numPages > pageLimit && (
            <Button
              variant="secondary"
              size="compact"
              onClick={() => setPageLimit(pageLimit + PAGE_BATCH_SIZE)}
            >
              Show more of {pdf.numPages} pages
            </Button>
          )}
        </>
      )}
    </Document>
  );
}

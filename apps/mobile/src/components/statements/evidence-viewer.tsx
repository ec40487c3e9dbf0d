import { useMutation } from '@tanstack/react-query';
import type { Evidence } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEvidenceFileQuery } from '../../hooks/use-evidence-file-query';
import { useFormat } from '../../hooks/use-format';
import type { LocalFile } from '../../services/device/types';
import { getServices } from '../../services/registry';
import { EmptyState, ErrorState, IconButton, Notice, ProgressRing, Screen, Text } from '../ui';
import { getFileIcon, isImageType } from './file-types';
import { ZoomableImage } from './zoomable-image';

interface EvidenceViewerProps {
  evidence: Evidence;
  /** Every file of the same statement, `evidence` included. */
  files: Evidence[];
}

function Pager({ evidence, files }: EvidenceViewerProps): ReactNode {
  const { formatFileSize } = useFormat();
  const index = files.indexOf(evidence);
  const showFile = (fileIndex: number): void => router.setParams({ evidenceId: files[fileIndex]?.id });
  return (
    <View style={styles.pager}>
      <IconButton
        icon="arrow-back"
        label="Previous file"
        isDisabled={index === 0}
        onPress={() => showFile(index - 1)}
      />
      <Text color="secondary" isTabular>
        {index + 1} of {files.length} · {formatFileSize(evidence.sizeBytes)}
      </Text>
      <IconButton
        icon="arrow-forward"
        label="Next file"
        isDisabled={index === files.length - 1}
        onPress={() => showFile(index + 1)}
      />
    </View>
  );
}

function PdfLauncher({ file }: { file: LocalFile }): ReactNode {
  const launch = useMutation({ mutationFn: () => getServices().sharing.openFile(file) });
  return (
    <>
      {launch.isError && (
        <Notice tone="danger" title="No app on this phone opened it">
          Install a PDF reader, or send the file to another device.
        </Notice>
      )}
      <EmptyState
        icon="document-text-outline"
        title="PDF document"
        message="It opens in your phone’s own viewer."
        action={{ label: 'Open PDF', onPress: () => launch.mutate() }}
      />
    </>
  );
}

export function EvidenceViewer({ evidence, files }: EvidenceViewerProps): ReactNode {
  const { data: file, isError, refetch } = useEvidenceFileQuery(evidence);

  function renderContent(): ReactNode {
    if (file) {
      return isImageType(evidence.mime) ? (
        <ZoomableImage uri={file.uri} label={evidence.fileName} />
      ) : (
        <PdfLauncher file={file} />
      );
    }
    if (isError)
      return <ErrorState message="Check your connection and try again." onRetry={() => refetch()} />;
    return <ProgressRing icon={getFileIcon(evidence.mime)} />;
  }

  return (
    <Screen
      isScrollable={false}
      headerCenter={evidence.fileName}
      headerRight={
        file && (
          <IconButton
            icon="share-outline"
            label="Save or send"
            onPress={() => getServices().sharing.shareFile(file)}
          />
        )
      }
      footer={<Pager evidence={evidence} files={files} />}
    >
      <View key={evidence.id} style={styles.content}>
        {renderContent()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { cancelUpload, sendUpload } from '../../services/evidence-uploads';
import type { Upload } from '../../stores/upload-store';
import { FieldMessage, IconButton, ProgressBar, RowContent } from '../ui';
import { getFileIcon } from './file-types';

export function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { formatFileSize } = useFormat();
  const { file, progress, error } = upload;
  return (
    <View style={styles.row}>
      <RowContent
        icon={getFileIcon(file.mimeType)}
        tone={error ? 'danger' : 'neutral'}
        title={file.name}
        subtitle={
          error
            ? 'Not uploaded'
            : `Uploading ${formatFileSize(progress * file.sizeBytes)} of ${formatFileSize(file.sizeBytes)}`
        }
        trailing={
          <View style={styles.buttons}>
            {error ? (
              <IconButton
                icon="refresh"
                variant="inset"
                label={`Retry ${file.name}`}
                onPress={() => sendUpload(upload)}
              />
            ) : null}
            <IconButton
              icon="close"
              variant="inset"
              label={`Cancel ${file.name}`}
              onPress={() => cancelUpload(upload)}
            />
          </View>
        }
      />
      {error ? (
        <FieldMessage error={error} />
      ) : (
        <ProgressBar label={`Uploading ${file.name}`} progress={progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, gap: SPACING.sm },
  buttons: { flexDirection: 'row' },
});

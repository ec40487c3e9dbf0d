import type { Evidence } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useEvidenceFileQuery } from '../../hooks/use-evidence-file-query';
import { useTheme } from '../../hooks/use-theme';
import { Icon, Text, Touchable } from '../ui';
import { getFileIcon, isImageType } from './file-types';

function FileLabel({ evidence }: { evidence: Evidence }): ReactNode {
  return (
    <>
      <Icon name={getFileIcon(evidence.mime)} size="large" />
      <Text
        variant="caption"
        color="secondary"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.fileName}
      >
        {evidence.fileName}
      </Text>
    </>
  );
}

function ImagePreview({ evidence }: { evidence: Evidence }): ReactNode {
  const file = useEvidenceFileQuery(evidence).data;
  return file ? (
    <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />
  ) : (
    <FileLabel evidence={evidence} />
  );
}

export function EvidenceThumbnail({
  evidence,
  onPress,
}: {
  evidence: Evidence;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`View ${evidence.fileName}`}
      onPress={onPress}
      style={[styles.thumbnail, { backgroundColor: colors.inset }]}
    >
      {isImageType(evidence.mime) ? <ImagePreview evidence={evidence} /> : <FileLabel evidence={evidence} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    height: SIZES.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
  fileName: { maxWidth: '100%', paddingHorizontal: SPACING.xs },
});

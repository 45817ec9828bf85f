import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { radius } from '@/constants/theme';
import { useServices } from '@/context/services';
import { useTheme } from '@/hooks/use-theme';
import { isImage, type AttachmentDraft } from '@/lib/records/attachment';

interface AttachmentThumbnailProps {
  attachment: Pick<AttachmentDraft, 'filePath' | 'mime'>;
  width: number;
  height?: number;
}

/** Decorative: the control around it carries the name. A PDF or a missing photo shows an icon. */
export function AttachmentThumbnail({
  attachment,
  width,
  height = width,
}: AttachmentThumbnailProps) {
  const { files } = useServices();
  const { colors } = useTheme();
  // A path and not a flag, since a recycled list row receives other attachments.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const { filePath } = attachment;
  const isPhoto = isImage(attachment);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width, height, backgroundColor: colors.primaryTint, borderColor: colors.divider },
      ]}
    >
      {isPhoto && failedPath !== filePath ? (
        <Image
          source={{ uri: files.getUri(filePath) }}
          recyclingKey={filePath}
          contentFit="cover"
          // A disk cache would keep a copy of the photo after its deletion.
          cachePolicy="memory"
          onError={() => setFailedPath(filePath)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isPhoto ? 'image-outline' : 'document-text'} size={22} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

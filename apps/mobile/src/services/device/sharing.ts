import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { allocateCacheFile } from './files';
import type { SharingService } from './types';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async shareContent({ name, mimeType, content, encoding }) {
    const file = allocateCacheFile(name);
    file.create();
    file.write(content, { encoding });
    await sharing.shareFile({ uri: file.uri, name, mimeType });
  },

  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html });
    const file = allocateCacheFile(name);
    await new File(uri).move(file);
    await sharing.shareFile({ uri: file.uri, name, mimeType: 'application/pdf' });
  },
};

import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { allocateCacheFile } from './files';
import type { SharingService } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async openFile(file) {
    // The iOS share sheet includes a preview; Android's lists only apps that send.
    if (Platform.OS !== 'android') return sharing.shareFile(file);
    const intent = {
      data: new File(file.uri).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    };
    // The intent is rejected if no viewer is installed.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => sharing.shareFile(file));
  },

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

import type { SharingService } from '@tramo/mobile/src/services/device/types';

import { phoneLog } from './phone-state';
import { createElement } from './system-dialog';
import { showToast } from './toast';

function saveDownload(name: string, href: string): void {
  createElement('a', { href, download: name }).click();
}

export const sharing: SharingService = {
  async shareText(content) {
    phoneLog.shares.push({ mimeType: 'text/plain', content });
    showToast(`Shared: ${content}`);
  },

  async shareFile({ uri, name, mimeType }) {
    phoneLog.shares.push({ name, mimeType, content: uri });
    saveDownload(name, uri);
  },

  openFile: (file) => sharing.shareFile(file),

  async shareContent({ name, mimeType, content, encoding }) {
    phoneLog.shares.push({ name, mimeType, content });
    const data = encoding === 'base64' ? `;base64,${content}` : `,${encodeURIComponent(content)}`;
    saveDownload(name, `data:${mimeType}${data}`);
  },

  sharePdf: ({ name, html }) =>
    sharing.shareContent({ name: `${name}.html`, mimeType: 'text/html', content: html, encoding: 'utf8' }),
};

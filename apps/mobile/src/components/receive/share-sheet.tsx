import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getServices } from '../../services/registry';
import { ListRow, Notice, RowGroup, Sheet } from '../ui';

interface ShareSheetProps {
  text: string;
  /** Resolves to a PNG in base64. */
  renderQrImage: () => Promise<string>;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ text, renderQrImage, isOpen, onClose }: ShareSheetProps): ReactNode {
  async function shareAs(contentType: 'text' | 'image'): Promise<void> {
    const { sharing } = getServices();
    if (contentType === 'text') return sharing.shareText(text);
    const content = await renderQrImage();
    return sharing.shareContent({
      name: 'tramo-qr-code.png',
      mimeType: 'image/png',
      encoding: 'base64',
      content,
    });
  }

  // The sheet closes afterwards, because iOS cannot present the system sheet from one that is closing.
  const share = useMutation({ mutationFn: shareAs, onSuccess: onClose });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Share">
      <RowGroup>
        <ListRow
          icon="chatbubble-outline"
          title="As text"
          subtitle="To paste into a wallet"
          onPress={() => share.mutate('text')}
        />
        <ListRow
          icon="qr-code-outline"
          title="As a QR image"
          subtitle="To scan or print"
          onPress={() => share.mutate('image')}
        />
      </RowGroup>
      {share.isError && <Notice tone="danger" title="Sharing didn’t work. Try again, or copy it instead." />}
    </Sheet>
  );
}

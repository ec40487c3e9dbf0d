import type { ReactNode } from 'react';

import { useScreenCaptureBlock } from '../../hooks/use-screen-capture-block';
import { Notice } from '../ui';

/** Belongs on every screen that shows or takes recovery words, and blocks screen capture there. */
export function LostKeysWarning(): ReactNode {
  useScreenCaptureBlock();
  return (
    <Notice tone="danger" title="We can’t recover these for you">
      If you lose them and this phone, your funds are lost. Anyone who has them can spend.
    </Notice>
  );
}

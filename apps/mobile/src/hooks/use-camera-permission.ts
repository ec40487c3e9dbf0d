import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../services/device/types';
import { getServices } from '../services/registry';
import { runSystemPrompt } from '../stores/lock-store';

/** Requests camera access on mount. Returns null until the system answers. */
export function useCameraPermission(): PermissionStatus | null {
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    runSystemPrompt(() => getServices().camera.requestPermission()).then(setPermission, () =>
      setPermission('denied'),
    );
  }, []);
  return permission;
}

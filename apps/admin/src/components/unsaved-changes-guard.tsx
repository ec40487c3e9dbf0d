import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardDialog } from './confirm-dialog.tsx';

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While mounted, asks before the tab closes or the route changes to one outside `allowedPathPrefix`. */
export function UnsavedChangesGuard({ allowedPathPrefix }: { allowedPathPrefix?: string }): ReactNode {
  useBeforeUnload(preventUnload);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      !nextLocation.pathname.startsWith(allowedPathPrefix ?? currentLocation.pathname),
  );
  return (
    blocker.state === 'blocked' && <DiscardDialog onConfirm={blocker.proceed} onCancel={blocker.reset} />
  );
}

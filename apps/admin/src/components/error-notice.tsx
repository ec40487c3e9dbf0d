import type { ReactNode } from 'react';
import { Notice } from './ui/index.ts';

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** Shows why a request failed, and scrolls to itself, since it can be below the fold of a long form. */
export function ErrorNotice({ title, error }: { title: string; error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <div ref={scrollIntoView}>
      <Notice role="alert" tone="danger" title={title}>
        {error.message}
      </Notice>
    </div>
  );
}

import type { ReactNode } from 'react';
import { IoAlertCircleOutline, IoCompassOutline } from 'react-icons/io5';
import { Button, EmptyState, Page } from '../components/ui/index.ts';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <EmptyState icon={IoCompassOutline} title="There is nothing at this address">
        Check the link, or choose a page from the menu.
      </EmptyState>
    </Page>
  );
}

export function RenderErrorPage(): ReactNode {
  return (
    <EmptyState
      role="alert"
      icon={IoAlertCircleOutline}
      title="This page stopped working"
      action={
        <Button size="compact" onClick={() => location.reload()}>
          Reload
        </Button>
      }
    >
      The console may have been updated since you opened it. Everything that you saved is safe.
    </EmptyState>
  );
}

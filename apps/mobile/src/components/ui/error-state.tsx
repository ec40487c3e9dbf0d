import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/use-announcement';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'This didn’t load', message, onRetry }: ErrorStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

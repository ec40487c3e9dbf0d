import type { ReactNode } from 'react';

import { EmptyState, goBack, Screen } from '../ui';

export function InvalidLinkScreen(): ReactNode {
  return (
    <Screen hasBackButton={false}>
      <EmptyState
        icon="unlink-outline"
        title="This link doesn’t work"
        message="It may be incomplete. Ask the sender to share it again."
        action={{ label: 'Continue to Tramo', onPress: goBack }}
      />
    </Screen>
  );
}

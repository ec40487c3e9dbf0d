import type { Feature } from '@tramo/domain';

import type { IconName } from '../ui';

export const FEATURE_ICONS: Record<Feature, IconName> = {
  agreements: 'shield-checkmark-outline',
  autoRelease: 'timer-outline',
  send: 'arrow-up',
  remittances: 'paper-plane-outline',
  cashWithdrawal: 'cash-outline',
  localServices: 'storefront-outline',
};

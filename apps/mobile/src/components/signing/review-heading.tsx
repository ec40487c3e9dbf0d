import { getAssetCode } from '@tramo/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import {
  getRequestAmount,
  getRequestAssetId,
  type SigningRequest,
} from '../../services/signing/signing-request';
import { Amount, IconCircle, Text } from '../ui';
import { describeRequest } from './signing-text';

export function ReviewHeading({ request }: { request: SigningRequest }): ReactNode {
  const format = useFormat();
  const { icon, action } = describeRequest(request, format);
  const amount = getRequestAmount(request);

  if (amount === 0n) {
    return (
      <View style={[styles.heading, styles.iconHeading]}>
        <IconCircle size="hero" icon={icon} tone={request.type === 'openDispute' ? 'danger' : 'accent'} />
        <Text variant="title" align="center">
          {action}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.heading}>
      <Text variant="caption" color="secondary" align="center">
        {action}
      </Text>
      <Amount text={format.formatAmount(amount)} unit={getAssetCode(getRequestAssetId(request))} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  iconHeading: { alignItems: 'center', gap: SPACING.md },
});

import { getAssetCode } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { getAgreementRoute } from '../../agreements/routes';
import { useFormat } from '../../hooks/use-format';
import { getServices } from '../../services/registry';
import { formatCount } from '../../utils/text';
import { Button, CopyButton, KeyValueRow, Notice, QrCard, RowGroup, Screen, Text } from '../ui';

export function ShareAgreement({ agreement }: { agreement: Agreement }): ReactNode {
  const format = useFormat();
  const isFocused = useIsFocused();
  const { title, shareUrl, shareCode, status } = agreement;
  const detailRoute = getAgreementRoute(agreement.id);
  const facts = [
    format.formatAmount(agreement.total, getAssetCode(agreement.assetId)),
    formatCount(agreement.milestones.length, 'milestone'),
    agreement.viewerRole === 'client' ? 'you pay' : 'you get paid',
  ];

  // The link is spent once the other party accepts, which can happen while the code is on screen.
  useEffect(() => {
    if (isFocused && status !== 'Draft') router.dismissTo(detailRoute);
  }, [isFocused, status, detailRoute]);

  function shareLink(): void {
    void getServices().sharing.shareText(`Here are the terms for “${title}” on Tramo: ${shareUrl}`);
  }

  return (
    <Screen
      title="Share the terms"
      footer={
        <>
          <Button label="Share link" icon="share-outline" onPress={shareLink} />
          <Button label="View agreement" variant="secondary" onPress={() => router.dismissTo(detailRoute)} />
        </>
      }
    >
      <Notice icon="lock-open-outline" title="Sharing does not protect funds">
        Wait for “Funds protected” before work starts.
      </Notice>
      <QrCard
        value={shareUrl}
        label="QR code of the agreement’s link"
        title={title}
        caption={facts.join(' · ')}
      />
      <RowGroup>
        <KeyValueRow
          label={`Link, or code ${shareCode}`}
          trailing={<CopyButton value={shareUrl} label="Copy link" />}
        >
          <Text variant="rowTitle">{shareUrl.replace(/^https?:\/\//, '')}</Text>
        </KeyValueRow>
      </RowGroup>
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';
import { IoAdd, IoStorefrontOutline } from 'react-icons/io5';
import { useOutletContext } from 'react-router';
import { Button, EmptyState, Row, Text } from '../../components/ui/index.ts';
import type { RuleDraft } from '../availability/rule-draft.ts';
import { PartnerCard } from './partner-card.tsx';
import { PartnerDialog } from './partner-dialog.tsx';
import styles from './partners.module.css';

export function PartnersTab(): ReactNode {
  const { partners, assets } = useOutletContext<RuleDraft>().rules;
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <Button size="compact" icon={IoAdd} onClick={() => setIsAdding(true)}>
      Add partner
    </Button>
  );

  return (
    <>
      {partners.length === 0 ? (
        <EmptyState icon={IoStorefrontOutline} title="No partners yet" action={addButton}>
          Remittances, cash withdrawal and local services are offered only where a partner provides them.
        </EmptyState>
      ) : (
        <>
          <Row isJustified>
            <Text as="h2" variant="section">
              Your partners
            </Text>
            {addButton}
          </Row>
          <ul aria-label="Partners" className={styles.list}>
            {partners.map((partner) => (
              <PartnerCard key={partner.id} partner={partner} assets={assets} />
            ))}
          </ul>
        </>
      )}
      {isAdding && <PartnerDialog assets={assets} onClose={() => setIsAdding(false)} />}
    </>
  );
}

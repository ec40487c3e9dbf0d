import { getAssetCode, getAssetIssuer } from '@tramo/domain';
import type { Agreement, Milestone, Party } from '@tramo/domain/schemas';
import { LIGHT_COLORS, SPACING, TYPOGRAPHY } from '../constants/theme';
import type { Formatter } from '../utils/formatter';

const STYLE_SHEET = `
  body { margin: ${SPACING.xxl}pt; color: ${LIGHT_COLORS.text}; font: ${TYPOGRAPHY.caption.fontSize}px/1.5 -apple-system, Roboto, sans-serif; }
  h1 { margin: 0; font-size: ${TYPOGRAPHY.heading.fontSize}px; }
  h2 { margin: ${SPACING.xxl}px 0; font-size: ${TYPOGRAPHY.display.fontSize}px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: ${SPACING.md}px 0; border-top: 1px solid ${LIGHT_COLORS.divider}; text-align: left; vertical-align: top; }
  th { width: 22%; }
  td { white-space: pre-line; overflow-wrap: anywhere; }
  th, p { color: ${LIGHT_COLORS.secondary}; font-weight: normal; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatParty(party: Party | null): string {
  return [party?.displayName, party?.email, party?.publicKey].filter(Boolean).join('\n');
}

export function buildReceiptHtml(agreement: Agreement, milestone: Milestone, format: Formatter): string {
  const { settledAt } = milestone;
  const fields = {
    Agreement: agreement.title,
    Milestone: `${milestone.index + 1} of ${agreement.milestones.length}: ${milestone.title}`,
    Deliverables: milestone.deliverables,
    Released: settledAt && `${format.formatDate(settledAt)} at ${format.formatTime(settledAt)}`,
    'Paid by': formatParty(agreement.client),
    'Paid to': formatParty(agreement.provider),
    'Asset issuer': getAssetIssuer(agreement.assetId),
    Contract: agreement.contractId,
    Transaction: milestone.releaseTxHash,
  };
  const rows = Object.entries(fields).map(([label, value]) =>
    value ? `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>` : '',
  );
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Payment receipt</title><style>${STYLE_SHEET}</style></head>
<body>
<h1>Tramo payment receipt</h1>
<h2>${escapeHtml(format.formatAmount(milestone.amount, getAssetCode(agreement.assetId)))}</h2>
<table>${rows.join('')}</table>
<p>Anyone can check this transaction on the Stellar network. Tramo is payment software, not a bank, and this receipt is not a tax invoice.</p>
</body>
</html>`;
}

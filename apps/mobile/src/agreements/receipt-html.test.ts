import { buildAgreement, buildMilestone } from '../../test/agreement-fixtures';
import { createFormatter } from '../utils/formatter';
import { buildReceiptHtml } from './receipt-html';

const format = createFormatter('en-US');

it('states the amount and the transaction hash', () => {
  const milestone = buildMilestone({ amount: '1200.5', releaseTxHash: 'b'.repeat(64) });

  const html = buildReceiptHtml(buildAgreement(), milestone, format);

  expect(html).toContain('1,200.50 XLM');
  expect(html).toContain('b'.repeat(64));
});

it('escapes markup in every field that a user writes', () => {
  const markup = '<img src=x>';
  const agreement = buildAgreement({
    title: markup,
    client: { publicKey: 'G', displayName: markup, email: markup },
  });

  const html = buildReceiptHtml(agreement, buildMilestone({ title: markup, deliverables: markup }), format);

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=x&#62;/g)).toHaveLength(5);
});

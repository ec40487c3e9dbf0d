import { expect, it } from 'vitest';
import { type MailContent, renderMailHtml, renderMailText } from './mail.layout.ts';

it('escapes markup in every field of the HTML part', () => {
  const markup = '"><script>';
  const content: MailContent = {
    subject: markup,
    heading: markup,
    paragraphs: [markup],
    code: markup,
    quote: markup,
    footnote: markup,
    badge: { label: markup, tone: 'danger' },
    details: [{ label: markup, value: markup }],
    action: { label: markup, url: markup },
  };

  const source = renderMailHtml(content);

  expect(source).not.toContain('<script>');
  expect(source.match(/&quot;&gt;&lt;script&gt;/g)).toHaveLength(11);
});

it('marks every line of a quotation in the text part', () => {
  const content = { subject: 'Delivered', heading: 'Delivered', paragraphs: [], footnote: '' };

  expect(renderMailText({ ...content, quote: 'First\nSecond' })).toContain('> First\n> Second');
});

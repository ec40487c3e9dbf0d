import { html, type Markup } from '../common/html.ts';

/** Every string is plain text; the layout escapes it. */
export interface MailContent {
  subject: string;
  badge?: { label: string; tone: MailTone };
  heading: string;
  paragraphs: string[];
  /** A one-time code, displayed large. */
  code?: string;
  /** Text that a user wrote, such as a delivery note. */
  quote?: string;
  details?: { label: string; value: string }[];
  action?: { label: string; url: string };
  /** Why the recipient gets this email. */
  footnote: string;
}

export type MailTone = keyof typeof TONE_STYLES;

const SAFETY_NOTICE = 'Tramo will never ask for your recovery words.';

const TONE_STYLES = {
  accent: 'color:#2450D8;background:#E7ECFD',
  success: 'color:#0B7343;background:#E0F4E9',
  warning: 'color:#8F5200;background:#FDEFD6',
  danger: 'color:#C0261D;background:#FDE8E6',
};

// Inline styles and tables, since many email clients drop style sheets and flexbox.
const STYLES = {
  body: "margin:0;padding:32px 16px;background:#F2F2F7;color:#0D0D0F;font:15px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif",
  column: 'max-width:520px;margin:0 auto;word-break:break-word',
  wordmark: 'padding-left:6px;font-size:22px;line-height:22px;font-weight:700;letter-spacing:-0.5px',
  card: 'margin:20px 0;padding:28px 24px;border-radius:20px;background:#FFFFFF',
  badge:
    'display:inline-block;margin-bottom:14px;padding:4px 10px;border-radius:13px;font-size:12px;font-weight:600',
  heading: 'margin:0;font-size:26px;line-height:1.2;font-weight:700;letter-spacing:-0.5px',
  paragraph: 'margin:12px 0 0',
  code: 'margin:20px 0 0;padding:18px 0 18px 8px;border-radius:16px;background:#F2F2F7;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center',
  quote: 'margin:20px 0 0;padding:14px 16px;border-radius:16px;background:#F2F2F7;white-space:pre-wrap',
  label: 'padding:11px 16px 11px 0;border-top:1px solid #E9E9EE;color:#5F5F69;white-space:nowrap',
  value: 'padding:11px 0;border-top:1px solid #E9E9EE;font-weight:600;text-align:right',
  button:
    'display:block;margin-top:24px;padding:14px 20px;border-radius:26px;background:#0D0D0F;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  footer: 'margin:0 24px;color:#5F5F69;font-size:13px',
};

export function renderMailText({
  heading,
  paragraphs,
  code,
  quote,
  details,
  action,
  footnote,
}: MailContent): string {
  const blocks = [
    heading,
    ...paragraphs,
    code,
    quote && quote.replace(/^/gm, '> '),
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    `${footnote}\n${SAFETY_NOTICE}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function renderMailHtml(content: MailContent): string {
  const { badge, code, quote, details, action } = content;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.column}">
          ${renderLogo()}
          <div style="${STYLES.card}">
            ${badge && html`<span style="${STYLES.badge};${TONE_STYLES[badge.tone]}">${badge.label}</span>`}
            <h1 style="${STYLES.heading}">${content.heading}</h1>
            ${content.paragraphs.map((text) => html`<p style="${STYLES.paragraph}">${text}</p>`)}
            ${code && html`<p style="${STYLES.code}">${code}</p>`}
            ${quote && html`<p dir="auto" style="${STYLES.quote}">${quote}</p>`}
            ${details && renderDetails(details)}
            ${action && html`<a href="${action.url}" style="${STYLES.button}">${action.label}</a>`}
          </div>
          <p style="${STYLES.footer}">${content.footnote} ${SAFETY_NOTICE}</p>
        </div>
      </body>
    </html>`.source;
}

function renderLogo(): Markup {
  const bars = [
    'height:10px;background:#0D0D0F',
    'height:16px;background:#0D0D0F',
    'height:22px;background:#A1A1AB',
  ];
  return html`<table role="presentation" cellpadding="0" cellspacing="0" style="margin-left:24px">
    <tr valign="bottom">
      ${bars.map((bar) => html`<td><div style="width:6px;margin-right:3px;border-radius:3px;${bar}"></div></td>`)}
      <td style="${STYLES.wordmark}">Tramo</td>
    </tr>
  </table>`;
}

function renderDetails(details: NonNullable<MailContent['details']>): Markup {
  const rows = details.map(
    ({ label, value }) =>
      html`<tr valign="top">
        <td style="${STYLES.label}">${label}</td>
        <td dir="auto" style="${STYLES.value}">${value}</td>
      </tr>`,
  );
  return html`<table width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px">
    ${rows}
  </table>`;
}

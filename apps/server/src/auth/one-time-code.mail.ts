import type { MailContent } from '../mail/mail.layout.ts';
import type { CodePurpose } from './one-time-code.entity.ts';

export const CODE_LIFETIME_MINUTES = 10;

const TEXT_BY_PURPOSE: Record<
  CodePurpose,
  { subject: string; heading: string; instruction: string; footnote: string }
> = {
  sign_in: {
    subject: 'Your Tramo sign-in code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in Tramo to sign in.',
    footnote: 'If you didn’t ask for this code, you can ignore this email.',
  },
  admin_sign_in: {
    subject: 'Your Tramo console sign-in code',
    heading: 'Your console sign-in code',
    instruction: 'Enter this code in the Tramo console to sign in.',
    footnote: 'If you didn’t ask for this code, share it with no one.',
  },
  admin_decision: {
    subject: 'Your Tramo decision code',
    heading: 'Confirm your decision',
    instruction:
      'Enter this code in the Tramo console to confirm a decision. It moves money and can’t be undone.',
    footnote: 'If you aren’t deciding a case now, someone else has your console session. Tell your operator.',
  },
};

export function buildCodeMail(purpose: CodePurpose, code: string): MailContent {
  const { instruction, ...text } = TEXT_BY_PURPOSE[purpose];
  return {
    ...text,
    code,
    paragraphs: [`${instruction} The code works once, for ${CODE_LIFETIME_MINUTES} minutes.`],
  };
}

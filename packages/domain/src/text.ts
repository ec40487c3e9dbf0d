export interface TextRule {
  /** In Unicode code points. */
  maxLength: number;
  isMultiline: boolean;
  /** The error for empty text; null when the text is optional. */
  requiredMessage: string | null;
}

export const TEXT_RULES = {
  agreementTitle: { maxLength: 80, isMultiline: false, requiredMessage: 'Give the agreement a title.' },
  milestoneTitle: { maxLength: 80, isMultiline: false, requiredMessage: 'Give the milestone a title.' },
  deliverables: { maxLength: 2000, isMultiline: true, requiredMessage: 'Describe what will be delivered.' },
  deliveryNote: { maxLength: 2000, isMultiline: true, requiredMessage: 'Describe what you delivered.' },
  disputeReason: { maxLength: 2000, isMultiline: true, requiredMessage: 'Describe what went wrong.' },
  statement: { maxLength: 2000, isMultiline: true, requiredMessage: 'Write your statement.' },
  decisionNote: {
    maxLength: 2000,
    isMultiline: true,
    requiredMessage: 'Explain the decision to both parties.',
  },
  displayName: { maxLength: 40, isMultiline: false, requiredMessage: null },
} as const satisfies Record<string, TextRule>;

/** Word processors paste a soft line break as a vertical tab or a Unicode separator. */
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;
/** Control characters other than tab and line feed, lone surrogates, and bidirectional overrides. */
const UNSAFE_CHARACTER = /(?![\t\n])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Returns the form of `text` that is stored and hashed. Idempotent. */
export function normalizeText(text: string, rule: Pick<TextRule, 'isMultiline'>): string {
  const safeText = text.replace(LINE_BREAK, '\n').replace(UNSAFE_CHARACTER, '').normalize('NFC');
  return (rule.isMultiline ? safeText : safeText.replace(/\s+/g, ' ')).trim();
}

export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns the user-facing error for `text`, or null when it satisfies `rule`. */
export function findTextError(text: string, rule: TextRule): string | null {
  const normalizedText = normalizeText(text, rule);
  if (rule.requiredMessage !== null && INVISIBLE_TEXT.test(normalizedText)) return rule.requiredMessage;
  const length = countCharacters(normalizedText);
  return length > rule.maxLength ? `Use at most ${rule.maxLength} characters. This has ${length}.` : null;
}

import { buildAddress, SEND_REQUEST } from '../../test/wallet-fixtures';
import { OUTCOME_UNKNOWN, type Submission } from '../stores/submission-store';
import { isRepeatedPayment } from './repeated-payment';

const NOW = new Date('2027-01-08T12:00:00Z');
const SUBMISSION: Submission = {
  request: SEND_REQUEST,
  hash: '',
  envelopeXdr: '',
  signedAt: '2027-01-08T11:58:00Z',
  status: 'confirmed',
  failure: null,
  isResultSeen: false,
};

it.each<[boolean, string, Partial<Submission>]>([
  [true, 'is confirmed', {}],
  [true, 'has an unknown outcome', { status: 'failed', failure: OUTCOME_UNKNOWN }],
  [false, 'failed', { status: 'failed', failure: { code: 'expired', message: '' } }],
  [false, 'is a day old', { signedAt: '2027-01-07T12:00:00Z' }],
  [false, 'has another amount', { request: { ...SEND_REQUEST, amount: '6' } }],
  [false, 'has another destination', { request: { ...SEND_REQUEST, destination: buildAddress(9) } }],
])('returns %s when the previous payment %s', (expected, _description, changes) => {
  expect(isRepeatedPayment(SEND_REQUEST, { ...SUBMISSION, ...changes }, NOW)).toBe(expected);
});

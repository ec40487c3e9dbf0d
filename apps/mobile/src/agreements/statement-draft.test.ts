import { DAY_MS } from '@tramo/domain';
import { buildEvidence, buildStatement, NOW } from '../../test/agreement-fixtures';
import { isFileExpired, omitPublishedContent } from './statement-draft';

function buildStagedFile(id: string) {
  return { ...buildEvidence(id), uploadedAt: NOW.toISOString() };
}

it('clears text whose normalized form is published', () => {
  const draft = { text: '  Incomplete\r\n', evidence: [] };

  expect(omitPublishedContent(draft, [buildStatement({ text: 'Incomplete' })]).text).toBe('');
});

it('keeps the text when the other party published first', () => {
  const draft = { text: 'My reason', evidence: [] };

  expect(omitPublishedContent(draft, [buildStatement({ text: 'Their reason' })]).text).toBe('My reason');
});

it('keeps only the files that no statement cites', () => {
  const [citedFile, lateFile] = [buildStagedFile('cited'), buildStagedFile('late')];
  const draft = { text: '', evidence: [citedFile, lateFile] };

  expect(omitPublishedContent(draft, [buildStatement({ evidence: [citedFile] })]).evidence).toEqual([
    lateFile,
  ]);
});

it.each([
  [DAY_MS - 1, false],
  [DAY_MS, true],
])('reports whether a file is expired %d ms after its upload', (elapsedMs, expected) => {
  expect(isFileExpired(buildStagedFile('guide'), new Date(NOW.getTime() + elapsedMs))).toBe(expected);
});

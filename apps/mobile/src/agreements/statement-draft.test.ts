import { buildEvidence, buildStatement } from '../../test/agreement-fixtures';
import { omitPublishedContent } from './statement-draft';

it('clears text whose normalized form is published', () => {
  const draft = { text: '  Incomplete\r\n', evidence: [] };

  expect(omitPublishedContent(draft, [buildStatement({ text: 'Incomplete' })]).text).toBe('');
});

it('keeps the text when the other party published first', () => {
  const draft = { text: 'My reason', evidence: [] };

  expect(omitPublishedContent(draft, [buildStatement({ text: 'Their reason' })]).text).toBe('My reason');
});

it('keeps only the files that no statement cites', () => {
  const [citedFile, lateFile] = [buildEvidence('cited'), buildEvidence('late')];
  const draft = { text: '', evidence: [citedFile, lateFile] };

  expect(omitPublishedContent(draft, [buildStatement({ evidence: [citedFile] })]).evidence).toEqual([
    lateFile,
  ]);
});

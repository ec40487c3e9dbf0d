import { registerFakeServices } from '../../test/fake-services';
import { isMatchingWord, pickWordIndexes } from './backup-check';

it('skips repeated and out-of-range bytes and sorts the indexes', () => {
  const bytes = [23, 24, 23, 255, 0, 7];
  registerFakeServices().random.getBytes = () => Uint8Array.of(bytes.shift()!);

  expect(pickWordIndexes(24)).toEqual([0, 7, 23]);
});

it.each([
  [' Harbor ', true],
  ['7. harbor', true],
  ['harbour', false],
  ['harbor velvet', false],
  ['', false],
])('compares %j with "harbor" as %s', (input, expected) => {
  expect(isMatchingWord(input, 'harbor')).toBe(expected);
});

import type { AuditValues } from '@tramo/domain/schemas';
import { expect, it } from 'vitest';
import { describeChanges } from './describe-changes.ts';

it.each<[string, AuditValues, AuditValues, string[]]>([
  ['a changed value', { hasLiquidity: true }, { hasLiquidity: false }, ['Has liquidity: yes → no']],
  [
    'a changed list',
    { countries: ['BR', 'MX'] },
    { countries: ['MX', 'PE'] },
    ['Countries: added PE; removed BR'],
  ],
  ['a created value', {}, { name: 'Peso Coin' }, ['Name: Peso Coin']],
  ['a deleted record', { name: 'Peso Coin' }, {}, ['Name: Peso Coin']],
  ['a removed rate', { 'XLM/USD': '0.25' }, { 'XLM/USD': null }, ['XLM/USD: 0.25 → none']],
  ['no line for an unchanged value', { enabled: true }, { enabled: true }, []],
])('describes %s', (_name, oldValues, newValues, expectedLines) => {
  expect(describeChanges({ oldValues, newValues })).toEqual(expectedLines);
});

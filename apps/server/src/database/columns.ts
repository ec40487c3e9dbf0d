import { Column, type ColumnOptions, type ValueTransformer } from 'typeorm';

const bigintTransformer: ValueTransformer = {
  to: (value: bigint | null | undefined) => (typeof value === 'bigint' ? value.toString() : value),
  from: (value: string | null) => (value === null ? null : BigInt(value)),
};

/** An amount: `bigint` stroops in code, and the same integer as `numeric` in PostgreSQL. */
export function StroopsColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'numeric', transformer: bigintTransformer, ...options });
}

/** `timestamptz(3)`: the precision of `Date`, so that a value in a cursor equals the stored one. */
export function TimeColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'timestamptz', precision: 3, ...options });
}

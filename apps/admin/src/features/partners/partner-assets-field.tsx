import { getAssetCode } from '@tramo/domain';
import type { Asset } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { Chip, ChipGroup, Grid, TextField } from '../../components/ui/index.ts';
import { createAssetValues, type PartnerForm } from './partner-form.ts';
import styles from './partners.module.css';

const AMOUNT_FIELDS = [
  ['minAmount', 'minimum'],
  ['maxAmount', 'maximum'],
  ['fixedFee', 'fixed fee'],
  ['feeRate', 'fee in %'],
] as const;

export function PartnerAssetsField({ form, assets }: { form: PartnerForm; assets: Asset[] }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'assets' });
  const errors = useFormState({ control: form.control }).errors.assets;

  return (
    <>
      <ChipGroup
        label="Assets"
        hint="Enter the partner’s own limits and fees for each."
        error={errors?.message ?? errors?.root?.message}
      >
        {assets.map(({ id, code }) => {
          const index = fields.findIndex(({ assetId }) => assetId === id);
          return (
            <Chip
              key={id}
              type="checkbox"
              label={code}
              checked={index !== -1}
              onChange={() =>
                index === -1 ? append(createAssetValues(id), { shouldFocus: false }) : remove(index)
              }
            />
          );
        })}
      </ChipGroup>
      {fields.map(({ id, assetId }, index) => (
        <Grid key={id} gap="small" className={styles.amountFields}>
          {AMOUNT_FIELDS.map(([name, label]) => (
            <TextField
              key={name}
              label={`${getAssetCode(assetId)} ${label}`}
              inputMode="decimal"
              error={errors?.[index]?.[name]?.message}
              {...form.register(`assets.${index}.${name}`)}
            />
          ))}
        </Grid>
      ))}
    </>
  );
}

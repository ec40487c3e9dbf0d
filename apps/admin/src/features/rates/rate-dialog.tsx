import { zodResolver } from '@hookform/resolvers/zod';
import { getAssetCode } from '@tramo/domain';
import { type Asset, type FiatRate, rateInputSchema } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../api/client.ts';
import { FormDialog } from '../../components/form-dialog.tsx';
import { SelectField, TextField } from '../../components/ui/index.ts';
import { decimalInputSchema } from '../../form-schemas.ts';

const rateFormSchema = rateInputSchema.extend({
  rate: decimalInputSchema.pipe(rateInputSchema.shape.rate.unwrap()),
});

interface RateDialogProps {
  /** Without it, the dialog adds a new pair. */
  rate?: FiatRate;
  assets: Asset[];
  onClose: () => void;
}

export function RateDialog({ rate, assets, onClose }: RateDialogProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(rateFormSchema),
    defaultValues: rate ?? { assetId: assets[0]?.id ?? '', currency: '', rate: '' },
  });
  const { errors } = form.formState;

  return (
    <FormDialog
      title={rate ? `${getAssetCode(rate.assetId)} in ${rate.currency}` : 'Add rate'}
      submitLabel="Save rate"
      form={form}
      save={(input) => api.put('/admin/rates', { rates: [input] })}
      onClose={onClose}
    >
      {!rate && (
        <>
          <SelectField label="Asset" error={errors.assetId?.message} {...form.register('assetId')}>
            {assets.map(({ id, code, name }) => (
              <option key={id} value={id}>
                {code} · {name}
              </option>
            ))}
          </SelectField>
          <TextField
            label="Currency"
            hint="A three-letter code, such as MXN."
            error={errors.currency?.message}
            {...form.register('currency')}
          />
        </>
      )}
      <TextField
        label="Rate"
        hint="What one unit of the asset is worth in the currency."
        inputMode="decimal"
        error={errors.rate?.message}
        {...form.register('rate')}
      />
    </FormDialog>
  );
}

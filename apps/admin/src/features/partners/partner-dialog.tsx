import { zodResolver } from '@hookform/resolvers/zod';
import { FEATURE_NAMES, PARTNER_FEATURES } from '@tramo/domain';
import type { Asset, Partner } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../api/client.ts';
import { FormDialog } from '../../components/form-dialog.tsx';
import { Grid, SelectField, SwitchRow, TextField } from '../../components/ui/index.ts';
import { CountriesField } from './countries-field.tsx';
import { EMPTY_PARTNER_VALUES, partnerFormSchema, toFormValues } from './partner-form.ts';
import { PartnerAssetsField } from './partner-assets-field.tsx';

interface PartnerDialogProps {
  /** Without it, the dialog adds a new partner. */
  partner?: Partner;
  assets: Asset[];
  onClose: () => void;
}

export function PartnerDialog({ partner, assets, onClose }: PartnerDialogProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(partnerFormSchema),
    defaultValues: partner ? toFormValues(partner) : EMPTY_PARTNER_VALUES,
  });
  const { errors } = form.formState;
  // The errors of individual methods arrive as an array, although the form has one field for all of them.
  const [methodsError] = [errors.methods].flat();

  return (
    <FormDialog
      size="medium"
      title={partner ? 'Edit partner' : 'Add partner'}
      submitLabel={partner ? 'Save partner' : 'Add partner'}
      form={form}
      save={(input) =>
        partner ? api.put(`/admin/partners/${partner.id}`, input) : api.post('/admin/partners', input)
      }
      onClose={onClose}
    >
      <Grid gap="small">
        <TextField label="Name" error={errors.name?.message} {...form.register('name')} />
        <SelectField label="Service" {...form.register('feature')}>
          {PARTNER_FEATURES.map((feature) => (
            <option key={feature} value={feature}>
              {FEATURE_NAMES[feature]}
            </option>
          ))}
        </SelectField>
        <TextField
          label="Website"
          type="url"
          hint="Users continue to this address."
          error={errors.url?.message}
          {...form.register('url')}
        />
        <TextField
          label="Methods"
          hint="Such as: Cash pickup, Bank transfer"
          error={methodsError?.message}
          {...form.register('methods')}
        />
      </Grid>
      <TextField
        label="Description (optional)"
        error={errors.description?.message}
        {...form.register('description')}
      />
      <CountriesField form={form} storedCodes={partner?.countries ?? []} />
      <PartnerAssetsField form={form} assets={assets} />
      <SwitchRow
        label="Has funds now"
        description="When off, users can’t continue to this partner."
        {...form.register('hasLiquidity')}
      />
    </FormDialog>
  );
}

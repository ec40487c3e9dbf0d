import { zodResolver } from '@hookform/resolvers/zod';
import { NATIVE_ASSET_ID } from '@tramo/domain';
import { type Asset, assetInputSchema, publicKeySchema } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api } from '../../api/client.ts';
import { FormDialog } from '../../components/form-dialog.tsx';
import { TextField } from '../../components/ui/index.ts';
import { optionalDecimalInputSchema } from '../../form-schemas.ts';

const assetFormSchema = z
  .object({
    code: z
      .string()
      .trim()
      .regex(/^[A-Za-z0-9]{1,12}$/, 'Enter 1 to 12 letters or digits.'),
    issuer: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(publicKeySchema.nullable()),
    name: assetInputSchema.shape.name,
    sponsorshipMinimum: optionalDecimalInputSchema,
  })
  .refine(({ code, issuer }) => issuer !== null || code.toUpperCase() === 'XLM', {
    path: ['issuer'],
    error: 'Only XLM has no issuer.',
  });

/** Edits `asset`, or adds a new one without it. */
export function AssetDialog({ asset, onClose }: { asset?: Asset; onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(assetFormSchema),
    defaultValues: {
      code: asset?.code ?? '',
      issuer: asset?.issuer ?? '',
      name: asset?.name ?? '',
      sponsorshipMinimum: asset?.sponsorshipMinimum ?? '',
    },
  });
  const { errors } = form.formState;

  function saveAsset({ code, issuer, ...details }: z.output<typeof assetFormSchema>): Promise<unknown> {
    if (asset) return api.patch(`/admin/assets/${asset.id}`, details);
    return api.post('/admin/assets', {
      id: issuer === null ? NATIVE_ASSET_ID : `${code}:${issuer}`,
      ...details,
    });
  }

  return (
    <FormDialog
      title={asset ? `Edit ${asset.code}` : 'Add asset'}
      submitLabel={asset ? 'Save asset' : 'Add asset'}
      form={form}
      save={saveAsset}
      onClose={onClose}
    >
      {!asset && (
        <>
          <TextField
            label="Code"
            hint="Upper and lower case make different assets."
            spellCheck={false}
            error={errors.code?.message}
            {...form.register('code')}
          />
          <TextField
            label="Issuer"
            hint="Copy it from the issuer’s own site. Leave it empty for XLM."
            spellCheck={false}
            error={errors.issuer?.message}
            {...form.register('issuer')}
          />
        </>
      )}
      <TextField
        label="Name"
        hint="Shown to users."
        error={errors.name?.message}
        {...form.register('name')}
      />
      <TextField
        label="Sponsorship minimum"
        hint="From this agreement total, you pay to activate a provider’s empty wallet. Leave it empty to never do so."
        inputMode="decimal"
        error={errors.sponsorshipMinimum?.message}
        {...form.register('sponsorshipMinimum')}
      />
    </FormDialog>
  );
}

import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { DiscardDialog } from './confirm-dialog.tsx';
import { ErrorNotice } from './error-notice.tsx';
import { Button, Dialog, DialogActions, Stack } from './ui/index.ts';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  size?: 'small' | 'medium';
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Output>;
  save: (output: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a dialog. It closes once `save` succeeds, keeps its values on failure, and asks before discarding. */
export function FormDialog<Values extends FieldValues, Output>({
  title,
  size,
  submitLabel,
  form,
  save,
  onClose,
  children,
}: FormDialogProps<Values, Output>): ReactNode {
  const mutation = useMutation({ mutationFn: save, onSuccess: onClose });
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const requestClose = isDirty ? () => setIsDiscarding(true) : onClose;

  return (
    <>
      <Dialog title={title} size={size} onClose={requestClose}>
        <form noValidate onSubmit={form.handleSubmit((output) => mutation.mutate(output))}>
          <Stack gap="small">
            {children}
            <ErrorNotice title="Not saved" error={mutation.error} />
            <DialogActions>
              <Button variant="secondary" onClick={requestClose}>
                Cancel
              </Button>
              <Button type="submit" isLoading={mutation.isPending}>
                {submitLabel}
              </Button>
            </DialogActions>
          </Stack>
        </form>
      </Dialog>
      {isDiscarding && <DiscardDialog onConfirm={onClose} onCancel={() => setIsDiscarding(false)} />}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { CaseDetail, CodeRequestResult, DecisionDraft } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { CodeForm } from '../../components/code-form.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import {
  Button,
  DetailList,
  Dialog,
  DialogActions,
  Notice,
  Stack,
  Text,
  UserText,
} from '../../components/ui/index.ts';
import { formatAssetAmount } from '../../format.ts';
import { RECIPIENT_ROLES, ROLE_NAMES } from './labels.ts';

interface DecisionDialogProps {
  detail: CaseDetail;
  draft: DecisionDraft;
  onClose: () => void;
}

/** Confirms `draft` with a fresh code. Once the decision is stored, the panel replaces the form and this dialog. */
export function DecisionDialog({
  detail: { agreement, milestone },
  draft,
  onClose,
}: DecisionDialogProps): ReactNode {
  const casePath = `/admin/cases/${milestone.id}`;
  const recipientRole = RECIPIENT_ROLES[draft.outcome];
  const recipient = agreement[recipientRole];
  const actionLabel = `${draft.outcome} ${formatAssetAmount(milestone.amount, agreement.assetId)}`;

  async function requestCode(): Promise<CodeRequestResult> {
    return (await api.post<CodeRequestResult>(`${casePath}/code`, { outcome: draft.outcome })).data;
  }
  const codeRequest = useMutation({ mutationFn: requestCode });

  return (
    <Dialog title={`${actionLabel} to the ${recipientRole}?`} onClose={onClose}>
      <DetailList
        details={[
          ['Agreement', <bdi>{agreement.title}</bdi>],
          [`Milestone ${milestone.index + 1}`, <bdi>{milestone.title}</bdi>],
          [ROLE_NAMES[recipientRole], recipient?.email],
          ['Address', recipient?.publicKey.replace(/.{4}(?=.)/g, '$& ')],
        ]}
      />
      <Stack gap="none">
        <Text variant="caption">Both parties will read</Text>
        <UserText>{draft.note}</UserText>
      </Stack>
      <Notice tone="warning" title="This cannot be undone">
        {codeRequest.isSuccess
          ? 'Enter the code that we emailed you. It works only for this decision.'
          : 'To confirm that it is you, we will email you a code.'}
      </Notice>
      <ErrorNotice title="No code was sent" error={codeRequest.error} />
      {codeRequest.isSuccess ? (
        <CodeForm
          submitLabel={actionLabel}
          resendAfterSeconds={codeRequest.data.resendAfterSeconds}
          requestCode={requestCode}
          submitCode={(code) => api.post(`${casePath}/decision`, { ...draft, code })}
        />
      ) : (
        <DialogActions>
          <Button variant="secondary" onClick={onClose}>
            Back
          </Button>
          <Button isLoading={codeRequest.isPending} onClick={() => codeRequest.mutate()}>
            Email me a code
          </Button>
        </DialogActions>
      )}
    </Dialog>
  );
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Acceptance, Agreement, AgreementInput, StatementInput } from '@tramo/domain/schemas';
import { playHaptic } from '../components/ui';
import { api } from '../services/api/client';
import { cacheAgreement } from './use-agreement-queries';

function useAgreementMutation<Body = void>(path: string): UseMutationResult<Agreement, Error, Body> {
  return useMutation({
    mutationFn: async (body: Body) => (await api.post<Agreement>(path, body)).data,
    onSuccess: async (agreement) => {
      await cacheAgreement(agreement);
      playHaptic('success');
    },
    onError: () => playHaptic('error'),
  });
}

export function useCreateAgreementMutation(): UseMutationResult<Agreement, Error, AgreementInput> {
  return useAgreementMutation('/agreements');
}

export function useAcceptAgreementMutation(
  agreementId: string,
): UseMutationResult<Agreement, Error, Acceptance> {
  return useAgreementMutation(`/agreements/${agreementId}/accept`);
}

export function useCancelAgreementMutation(agreementId: string): UseMutationResult<Agreement, Error, void> {
  return useAgreementMutation(`/agreements/${agreementId}/cancel`);
}

export function useAddStatementMutation(
  milestoneId: string,
): UseMutationResult<Agreement, Error, StatementInput> {
  return useAgreementMutation(`/milestones/${milestoneId}/statements`);
}

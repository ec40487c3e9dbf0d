import { useMutation, useQuery } from '@tanstack/react-query';
import type { AdminSession } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { IoLogOutOutline } from 'react-icons/io5';
import { api, fetchJson } from '../api/client.ts';
import { useSessionStore } from '../api/session.ts';
import { IconButton, Row, Text } from '../components/ui/index.ts';

const SESSION_PATH = '/admin/auth/session';

async function endSession(): Promise<void> {
  // The tab holds the only copy of the token, so discarding it is enough when the server is unreachable.
  await api.delete(SESSION_PATH).finally(() => useSessionStore.setState({ token: null, hasExpired: false }));
}

export function AccountRow({ className }: { className?: string }): ReactNode {
  const email = useQuery({ queryKey: [SESSION_PATH], queryFn: () => fetchJson<AdminSession>(SESSION_PATH) })
    .data?.email;
  const signOut = useMutation({ mutationFn: endSession });
  return (
    <Row gap="none" isJustified className={className}>
      <Text variant="caption" title={email}>
        {email}
      </Text>
      <IconButton icon={IoLogOutOutline} label="Sign out" onClick={() => signOut.mutate()} />
    </Row>
  );
}

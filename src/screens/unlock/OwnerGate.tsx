import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Page } from 'src/components/Page';
import { useApp } from 'src/hooks/useApp';
import { ForgotButton } from './ForgotButton';
import { SecretChallenge } from './SecretChallenge';

interface Props {
  title: string;
  children: ReactNode;
}

/** Shows its children once the current secret has been given. Leaving ends that. */
export function OwnerGate({ title, children }: Props) {
  const { security, secret } = useApp();
  const confirmed = useStore(security, state => state.ownerConfirmed);
  const nothingToAsk = useStore(secret, ({ method }) => method === 'none');

  useEffect(() => security.revoke, [security]);
  useEffect(() => {
    // Keeps the gate open while the first secret is being saved behind it.
    if (nothingToAsk) {
      security.grant();
    }
  }, [nothingToAsk, security]);

  if (confirmed || nothingToAsk) {
    return children;
  }
  return (
    <Page
      title={title}
      footer={<ForgotButton recover={security.confirmBySystem} />}
    >
      <SecretChallenge
        title="Confirm it’s you"
        submitLabel="Continue"
        check={security.confirmBySecret}
      />
    </Page>
  );
}

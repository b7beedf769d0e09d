import { useState } from 'react';
import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { LinkRow } from 'src/components/LinkRow';
import { Page } from 'src/components/Page';
import { Scroller } from 'src/components/Scroller';
import { SECRET_METHODS, type SecretMethod } from 'src/domain/lock/secret';
import { useApp } from 'src/hooks/useApp';
import { useStepBack } from 'src/hooks/useStepBack';
import { methodCopy } from './methodCopy';
import { NewSecretForm } from './NewSecretForm';
import { SystemLockOffer } from './SystemLockOffer';

export function MethodChooser({ onChosen }: { onChosen(): void }) {
  const { phone, security } = useApp();
  const hasSystemLock = useStore(phone, state => state.hasSystemLock);
  const [method, setMethod] = useState<SecretMethod | null>(null);
  const [declinedSystemLock, setDeclinedSystemLock] = useState(false);

  useStepBack(method !== null, () => setMethod(null));

  async function chooseNone() {
    if (await security.removeSecret()) {
      onChosen();
    }
  }

  if (method && !hasSystemLock && !declinedSystemLock) {
    return (
      <SystemLockOffer
        method={method}
        onDecline={() => setDeclinedSystemLock(true)}
      />
    );
  }
  return (
    <Page title="Unlock method">
      {method ? (
        <NewSecretForm method={method} onSaved={onChosen} />
      ) : (
        <Scroller>
          <Card title="Veranda asks for a secret">
            {SECRET_METHODS.map(choice => (
              <LinkRow
                key={choice}
                {...methodCopy[choice]}
                onPress={() => setMethod(choice)}
              />
            ))}
          </Card>
          <Card title="Veranda opens with a swipe">
            <LinkRow {...methodCopy.none} onPress={chooseNone} />
          </Card>
        </Scroller>
      )}
    </Page>
  );
}

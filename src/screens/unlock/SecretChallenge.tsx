import { useState } from 'react';
import { useStore } from 'zustand';
import { Explainer } from 'src/components/Explainer';
import { PillButton } from 'src/components/PillButton';
import { Spinner } from 'src/components/Spinner';
import {
  secretNoun,
  secretProblem,
  type SecretMethod,
} from 'src/domain/lock/secret';
import { countdown } from 'src/domain/time/wallClock';
import { useApp } from 'src/hooks/useApp';
import type { Verdict } from 'src/store/secretStore';
import { SecretForm, type Rejection } from './SecretForm';

interface Props {
  title: string;
  submitLabel: string;
  check(entry: string): Promise<Verdict>;
}

function reasonFor(verdict: Verdict, method: SecretMethod, entry: string) {
  switch (verdict) {
    case 'wrong':
      return `Wrong ${secretNoun(method)}. Try again.`;
    case 'tooShort':
      return secretProblem(method, entry);
    case 'fault':
      return `Your ${secretNoun(method)} couldn’t be checked. Try again, or tap “Forgot?”.`;
    default:
      return null;
  }
}

/** Asks for the saved secret. */
export function SecretChallenge({ title, submitLabel, check }: Props) {
  const { secret, attempts } = useApp();
  const { method, pinLength, checking } = useStore(secret);
  const waitLeftMs = useStore(attempts, state => state.waitLeftMs);
  const [rejection, setRejection] = useState<Rejection | null>(null);

  if (method === 'loading' || method === 'none') {
    return <Spinner label="Loading" />;
  }
  if (method === 'unreadable') {
    return (
      <Explainer
        icon="shield-halved"
        title="Your saved secret can’t be read"
        text="Veranda stays locked. Try again, or tap “Forgot?” to use your phone’s own lock."
      >
        <PillButton title="Try again" onPress={secret.load} />
      </Explainer>
    );
  }

  const submit = async (entry: string) => {
    setRejection(null);
    const reason = reasonFor(await check(entry), method, entry);
    setRejection(reason ? { reason } : null);
  };

  const waiting = waitLeftMs > 0 && !checking;
  return (
    <SecretForm
      method={method}
      pinLength={pinLength}
      title={title}
      hint={
        waiting
          ? `Too many tries. Try again in ${countdown(waitLeftMs)}`
          : `Enter your ${secretNoun(method)}`
      }
      rejection={rejection}
      submitLabel={submitLabel}
      disabled={waiting}
      onSubmit={submit}
    />
  );
}

import { useState } from 'react';
import {
  canonicalSecret,
  secretHint,
  secretNoun,
  secretProblem,
  type SecretMethod,
} from 'src/domain/lock/secret';
import { useApp } from 'src/hooks/useApp';
import { SecretForm, type Rejection } from './SecretForm';

interface Props {
  method: SecretMethod;
  onSaved(): void;
}

export function NewSecretForm({ method, onSaved }: Props) {
  const { security } = useApp();
  const [first, setFirst] = useState('');
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const [saving, setSaving] = useState(false);
  const noun = secretNoun(method);

  function choose(entry: string) {
    const reason = secretProblem(method, entry);
    setRejection(reason ? { reason } : null);
    setFirst(reason ? '' : canonicalSecret(entry));
  }

  async function confirm(entry: string) {
    if (canonicalSecret(entry) !== first) {
      setFirst('');
      setRejection({
        reason: `Those didn’t match. Choose your ${noun} again.`,
      });
      return;
    }
    setSaving(true);
    if (await security.setSecret(method, entry)) {
      onSaved();
    } else {
      setSaving(false);
    }
  }

  return (
    <SecretForm
      method={method}
      title={first ? `Confirm your ${noun}` : `Choose a ${noun}`}
      hint={first ? 'Enter it once more.' : secretHint(method)}
      rejection={rejection}
      submitLabel="Continue"
      disabled={saving}
      onSubmit={first ? confirm : choose}
    />
  );
}

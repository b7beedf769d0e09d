import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { Scroller } from 'src/components/Scroller';
import { secretNoun, type SecretMethod } from 'src/domain/lock/secret';
import { useApp } from 'src/hooks/useApp';

interface Props {
  method: SecretMethod;
  onDecline(): void;
}

export function SystemLockOffer({ method, onDecline }: Props) {
  const { system } = useApp().services;
  return (
    <Page
      footer={
        <>
          <PillButton
            title="Set a phone lock"
            onPress={system.openSystemLockSettings}
          />
          <PillButton
            title="Continue without one"
            emphasis="quiet"
            onPress={onDecline}
          />
        </>
      }
    >
      <Scroller>
        <Explainer
          icon="shield-halved"
          title="Set a phone lock first?"
          text={`If you forget your ${secretNoun(method)}, your phone’s own lock is the only way to reset it. It also protects your data, which Veranda can’t do alone.`}
        />
      </Scroller>
    </Page>
  );
}

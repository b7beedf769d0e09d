import { Explainer } from 'src/components/Explainer';
import { PillButton } from 'src/components/PillButton';
import { Spinner } from 'src/components/Spinner';

interface Props {
  things: 'contacts' | 'apps';
  status: 'loading' | 'ready' | 'failed';
  onRetry(): void;
}

/** What a list of the phone's contacts or apps shows while it has no rows. */
export function EmptyPicker({ things, status, onRetry }: Props) {
  switch (status) {
    case 'loading':
      return <Spinner label={`Loading ${things}`} />;
    case 'failed':
      return (
        <Explainer
          icon="triangle-exclamation"
          title={`Couldn’t read your ${things}`}
        >
          <PillButton title="Try again" onPress={onRetry} />
        </Explainer>
      );
    case 'ready':
      return (
        <Explainer
          icon="magnifying-glass"
          title={`No ${things} found`}
          text="Search matches the start of any word in a name."
        />
      );
  }
}

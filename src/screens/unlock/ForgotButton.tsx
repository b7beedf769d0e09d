import { useStore } from 'zustand';
import { PillButton } from 'src/components/PillButton';
import { useApp } from 'src/hooks/useApp';

export function ForgotButton({ recover }: { recover(): void }) {
  const { phone, notices } = useApp();
  const hasSystemLock = useStore(phone, state => state.hasSystemLock);
  const explain = () =>
    notices.show(
      'This phone has no lock of its own, so Veranda can’t confirm that it’s you.',
    );
  return (
    <PillButton
      title="Forgot?"
      emphasis="quiet"
      onPress={hasSystemLock ? recover : explain}
    />
  );
}

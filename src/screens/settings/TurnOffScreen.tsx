import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Spinner } from 'src/components/Spinner';
import { useApp } from 'src/hooks/useApp';
import { OwnerGate } from 'src/screens/unlock/OwnerGate';

function TurningOff() {
  const { security } = useApp();
  const navigation = useNavigation();
  useEffect(() => {
    security.turnLockOff().then(() => navigation.goBack());
  }, [security, navigation]);
  return <Spinner label="Turning the lock screen off" />;
}

export function TurnOffScreen() {
  return (
    <OwnerGate title="Turn off lock screen">
      <TurningOff />
    </OwnerGate>
  );
}

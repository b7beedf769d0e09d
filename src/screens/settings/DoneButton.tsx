import { useNavigation } from '@react-navigation/native';
import { PillButton } from 'src/components/PillButton';

export function DoneButton({ chosen, most }: { chosen: number; most: number }) {
  const navigation = useNavigation();
  return (
    <PillButton
      title={`Done (${chosen} of ${most})`}
      onPress={navigation.goBack}
    />
  );
}

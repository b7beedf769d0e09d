import { Sheet } from 'src/components/Sheet';
import type { NumberChoice } from 'src/domain/contacts/phoneNumber';
import { useApp } from 'src/hooks/useApp';
import type { MainScreenProps } from 'src/types/navigation';
import { NumberRows } from './NumberRows';

export function ChooseNumberScreen({
  navigation,
  route,
}: MainScreenProps<'ChooseNumber'>) {
  const { contact } = route.params;
  const { people } = useApp();

  function choose(choice: NumberChoice) {
    people.add(contact, choice);
    navigation.goBack();
  }

  return (
    <Sheet title={`Which number for ${contact.name}?`}>
      <NumberRows contact={contact} onChoose={choose} />
    </Sheet>
  );
}

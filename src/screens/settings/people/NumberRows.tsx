import { ChoiceRow } from 'src/components/ChoiceRow';
import type { Contact } from 'src/domain/contacts/contact';
import {
  isSameNumber,
  numberChoices,
  type NumberChoice,
} from 'src/domain/contacts/phoneNumber';
import { useApp } from 'src/hooks/useApp';

interface Props {
  contact: Contact;
  chosen?: NumberChoice;
  onChoose(choice: NumberChoice): void;
}

export function NumberRows({ contact, chosen, onChoose }: Props) {
  const { system } = useApp().services;
  return numberChoices(contact, system.country()).map(choice => {
    const { label, text } = choice.number;
    return (
      <ChoiceRow
        key={text}
        role="radio"
        title={label || 'Phone'}
        detail={choice.phoneE164 ? text : `${text} isn’t a valid number`}
        checked={chosen !== undefined && isSameNumber(chosen, choice)}
        onChange={isNew => isNew && onChoose(choice)}
      />
    );
  });
}

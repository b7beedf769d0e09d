import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { Portrait } from 'src/components/Portrait';
import { Row } from 'src/components/Row';
import { Scroller } from 'src/components/Scroller';
import { Tappable } from 'src/components/Tappable';
import { MOST_PEOPLE, type FrequentContact } from 'src/domain/contacts/contact';
import { useApp } from 'src/hooks/useApp';
import type { MainScreenProps } from 'src/types/navigation';
import { PermissionBanner } from '../PermissionBanner';
import { Reorderable } from '../Reorderable';
import { personTrouble } from './personTrouble';

interface RowProps {
  person: FrequentContact;
  onPress(): void;
}

function SavedPersonRow({ person, onPress }: RowProps) {
  const { displayName, photoUri, number } = person;
  const trouble = personTrouble(person);
  const detail = trouble ?? number.text;
  return (
    <Tappable
      label={`Edit ${displayName}`}
      accessibilityHint={detail}
      onPress={onPress}
    >
      <Row
        leading={<Portrait name={displayName} photoUri={photoUri} />}
        title={displayName}
        detail={detail}
        detailInk={trouble ? 'warningText' : 'mutedText'}
      />
    </Tappable>
  );
}

export function PeopleScreen({ navigation }: MainScreenProps<'People'>) {
  const { people } = useApp();
  const { list } = useStore(people);
  return (
    <Page
      title="People"
      footer={
        <PillButton
          icon="plus"
          title="Add people"
          onPress={() => navigation.navigate('AddPeople')}
        />
      }
    >
      <Scroller>
        <PermissionBanner
          permission="calls"
          text="Without the call permission, calls wait for unlock."
        />
        {list.length === 0 ? (
          <Explainer
            icon="user-group"
            title="Nobody yet"
            text="People you add are one swipe right from the lock screen."
          />
        ) : (
          <Card
            title={`${list.length} of ${MOST_PEOPLE}. Tap someone to edit.`}
          >
            {list.map((person, index) => (
              <Reorderable
                key={person.id}
                name={person.displayName}
                index={index}
                count={list.length}
                onMove={people.move}
              >
                <SavedPersonRow
                  person={person}
                  onPress={() =>
                    navigation.navigate('Person', { id: person.id })
                  }
                />
              </Reorderable>
            ))}
          </Card>
        )}
      </Scroller>
    </Page>
  );
}

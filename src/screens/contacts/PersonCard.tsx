import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Label } from 'src/components/Label';
import { Portrait } from 'src/components/Portrait';
import {
  nameWithoutNumber,
  type Contact,
  type Person,
} from 'src/domain/contacts/contact';
import { personFrom } from 'src/domain/contacts/phoneNumber';
import { useApp } from 'src/hooks/useApp';
import { gap, size } from 'src/theme';
import { LastReached } from './LastReached';
import { ReachButtons } from './ReachButtons';

interface Props {
  /** An address-book row has its numbers parsed here, once it is on screen. */
  entry: Person | Contact;
}

export const PersonCard = memo(function PersonCardView({ entry }: Props) {
  const { system } = useApp().services;
  const { fontScale } = useWindowDimensions();
  const person =
    'numbers' in entry ? personFrom(entry, system.country()) : entry;
  const name = nameWithoutNumber(person.displayName);
  // With large text the name keeps its room, and the buttons wrap below it.
  const nameRoom = { minWidth: size.hero * fontScale };
  return (
    <Card>
      <View style={styles.row}>
        <Portrait name={person.displayName} photoUri={person.photoUri} />
        <View style={[styles.words, nameRoom]}>
          <Label kind="smallStrong" numberOfLines={2}>
            {name}
          </Label>
          <LastReached person={person} />
        </View>
        <ReachButtons person={person} name={name} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: gap.sm,
  },
  words: { flex: 1, marginLeft: gap.sm },
});

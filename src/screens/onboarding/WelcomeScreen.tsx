import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Label } from 'src/components/Label';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { Row } from 'src/components/Row';
import { Scroller } from 'src/components/Scroller';
import { gap } from 'src/theme';
import type { MainScreenProps } from 'src/types/navigation';
import { Logo } from './Logo';

export function WelcomeScreen({ navigation }: MainScreenProps<'Welcome'>) {
  const start = () => navigation.navigate('PermissionStep', { step: 0 });
  return (
    <Page
      backIcon={null}
      footer={<PillButton title="Get started" onPress={start} />}
    >
      <Scroller>
        <View style={styles.hero}>
          <Logo />
          <Label role="heading" kind="display">
            Veranda
          </Label>
          <Label ink="mutedText" centred>
            A lock screen worth waking up to.
          </Label>
        </View>
        <Card>
          <Row
            icon="phone"
            title="Your people, one tap away"
            detail="Call without unlocking."
          />
          <Row
            icon="cloud-sun"
            title="Your day at a glance"
            detail="Messages, weather and news."
          />
          <Row
            icon="lock"
            title="Locked your way"
            detail="PIN, password or pattern."
          />
        </Card>
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    paddingBottom: gap.xl,
  },
});

import { useNavigation } from '@react-navigation/native';
import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { useApp } from 'src/hooks/useApp';

export function BrokenScreen() {
  const { lock } = useApp();
  const navigation = useNavigation();
  return (
    <Page backIcon={navigation.canGoBack() ? 'arrow-left' : null}>
      <Explainer
        icon="triangle-exclamation"
        title="This page couldn’t be shown"
        text="Your phone is still locked."
      >
        <PillButton title="Unlock" onPress={lock.askToUnlock} />
      </Explainer>
    </Page>
  );
}

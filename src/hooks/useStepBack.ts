import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `hasEarlierStep`, Back goes one step back inside the screen instead of leaving it. */
export function useStepBack(hasEarlierStep: boolean, stepBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(hasEarlierStep, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      stepBack();
    } else {
      navigation.dispatch(action);
    }
  });
}

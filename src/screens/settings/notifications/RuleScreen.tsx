import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { RadioCard } from 'src/components/RadioCard';
import { Scroller } from 'src/components/Scroller';
import { CATEGORIES, PRIORITIES } from 'src/domain/notifications/rules';
import { categoryCopy } from 'src/screens/notifications/categoryCopy';
import type { MainScreenProps } from 'src/types/navigation';
import { priorityCopy } from './priorityCopy';
import { useRule } from './useRule';

export function RuleScreen({ route }: MainScreenProps<'Rule'>) {
  const { app } = route.params;
  const rule = useRule(app);
  return (
    <Page
      title={app.label}
      action={
        !rule.isDefault && (
          <PillButton title="Reset" emphasis="quiet" onPress={rule.reset} />
        )
      }
    >
      <Scroller>
        <RadioCard
          title="Priority"
          options={PRIORITIES}
          copy={priorityCopy}
          value={rule.priority}
          onChange={priority => rule.change({ priority })}
        />
        <RadioCard
          title="Group"
          options={CATEGORIES}
          copy={categoryCopy}
          value={rule.category}
          onChange={category => rule.change({ category })}
        />
      </Scroller>
    </Page>
  );
}

import { Banner } from 'src/components/Banner';
import { Explainer } from 'src/components/Explainer';
import { Footnote } from 'src/components/Footnote';
import { Label } from 'src/components/Label';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { ProgressTrack } from 'src/components/ProgressTrack';
import { Scroller } from 'src/components/Scroller';
import { usePermission } from 'src/hooks/usePermission';
import { PERMISSIONS } from 'src/services/permissions';
import type { MainScreenProps } from 'src/types/navigation';
import { permissionCopy } from './permissionCopy';

// The unlock method is the last step.
const STEPS = PERMISSIONS.length + 1;

export function PermissionStepScreen({
  navigation,
  route,
}: MainScreenProps<'PermissionStep'>) {
  const { step } = route.params;
  const { icon, title, reason, tip } = permissionCopy[PERMISSIONS[step]];
  const { granted, blocked, ask } = usePermission(PERMISSIONS[step]);

  function next() {
    if (step + 1 < PERMISSIONS.length) {
      navigation.push('PermissionStep', { step: step + 1 });
    } else {
      navigation.navigate('FirstUnlockMethod');
    }
  }

  const buttons = granted ? (
    <PillButton title="Continue" onPress={next} />
  ) : (
    <>
      <PillButton title={blocked ? 'Open App info' : 'Allow'} onPress={ask} />
      <PillButton title="Skip" emphasis="quiet" onPress={next} />
    </>
  );

  return (
    <Page footer={buttons}>
      <ProgressTrack
        label={`Step ${step + 1} of ${STEPS}`}
        fraction={(step + 1) / STEPS}
      />
      <Scroller>
        <Explainer icon={granted ? 'check' : icon} title={title} text={reason}>
          {granted && (
            <Label kind="strong" ink="accentText">
              Allowed
            </Label>
          )}
        </Explainer>
        {blocked && (
          <Banner text="Android won’t ask again. Allow it under Permissions in App info." />
        )}
        {tip && <Footnote>{tip}</Footnote>}
      </Scroller>
    </Page>
  );
}

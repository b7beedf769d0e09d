import { Card } from 'src/components/Card';
import { Footnote } from 'src/components/Footnote';
import { Label } from 'src/components/Label';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { Row } from 'src/components/Row';
import { Scroller } from 'src/components/Scroller';
import { useApp } from 'src/hooks/useApp';
import { usePermission } from 'src/hooks/usePermission';
import { permissionCopy } from 'src/screens/onboarding/permissionCopy';
import { PERMISSIONS, type Permission } from 'src/services/permissions';
import { AllowButton } from './AllowButton';

function PermissionRow({ permission }: { permission: Permission }) {
  const { icon, title, reason } = permissionCopy[permission];
  const { granted } = usePermission(permission);
  const state = granted ? (
    <Label kind="smallStrong" ink="accentText" aria-label={`${title} allowed`}>
      Allowed
    </Label>
  ) : (
    <AllowButton permission={permission} />
  );
  return <Row icon={icon} title={title} detail={reason} trailing={state} />;
}

export function PermissionsScreen() {
  const { permissions } = useApp().services;
  const tips = Object.values(permissionCopy).flatMap(({ tip }) => tip ?? []);
  return (
    <Page title="Permissions">
      <Scroller>
        <Card>
          {PERMISSIONS.map(permission => (
            <PermissionRow key={permission} permission={permission} />
          ))}
        </Card>
        <Footnote>{tips.join(' ')}</Footnote>
        <PillButton
          title="Open App info"
          emphasis="secondary"
          onPress={permissions.openAppInfo}
        />
      </Scroller>
    </Page>
  );
}

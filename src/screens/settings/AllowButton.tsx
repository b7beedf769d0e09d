import { PillButton } from 'src/components/PillButton';
import { usePermission } from 'src/hooks/usePermission';
import { permissionCopy } from 'src/screens/onboarding/permissionCopy';
import type { Permission } from 'src/services/permissions';

export function AllowButton({ permission }: { permission: Permission }) {
  const { blocked, ask } = usePermission(permission);
  const { title } = permissionCopy[permission];
  return (
    <PillButton
      title={blocked ? 'App info' : 'Allow'}
      label={blocked ? `Allow ${title} in App info` : `Allow ${title}`}
      onPress={ask}
    />
  );
}

import { Banner } from 'src/components/Banner';
import { usePermission } from 'src/hooks/usePermission';
import type { Permission } from 'src/services/permissions';
import { AllowButton } from './AllowButton';

interface Props {
  permission: Permission;
  text: string;
}

/** Says what a missing permission costs, with the way to grant it. */
export function PermissionBanner({ permission, text }: Props) {
  const { refused } = usePermission(permission);
  return refused ? (
    <Banner text={text} action={<AllowButton permission={permission} />} />
  ) : null;
}

import type {
  Permission,
  Permissions,
  PermissionState,
} from 'src/services/permissions';
import type { Phone } from '../phone/createPhone';

const SWITCHES: Permission[] = ['overlay', 'notifications'];

const outcomes: Record<string, PermissionState> = {
  Grant: 'granted',
  Deny: 'denied',
  'Deny for good': 'blocked',
};

export function createPermissions(phone: Phone): Permissions {
  /** As on Android, the app gets no answer from a settings page: it must look again on return. */
  async function visitSwitch(permission: Permission) {
    const choice = phone.ask(`Setting: ${permission}`, 'Grant', 'Deny');
    phone.setState({ inSystemSettings: true });
    phone.setPermission(permission, outcomes[(await choice) ?? 'Deny']);
    phone.setState({ inSystemSettings: false });
  }

  return {
    isGranted: async permission => phone.allows(permission),
    async request(permission) {
      if (SWITCHES.includes(permission)) {
        visitSwitch(permission);
        return 'denied';
      }
      if (phone.getState().permissions[permission] === 'blocked') {
        return 'blocked';
      }
      const choice = await phone.ask(
        `Permission: ${permission}`,
        ...Object.keys(outcomes),
      );
      const outcome = outcomes[choice ?? 'Deny'];
      phone.setPermission(permission, outcome);
      return outcome;
    },
    openAppInfo() {
      phone.record('Open App info');
      phone.ask('App info', 'Close');
    },
  };
}

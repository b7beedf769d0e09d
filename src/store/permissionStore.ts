import { createStore } from 'zustand/vanilla';
import type { Services } from 'src/services';
import {
  PERMISSIONS,
  type Permission,
  type PermissionState,
} from 'src/services/permissions';
import { isAwake, type PhoneStore } from './phoneStore';

/** A permission is absent until it has been read. */
type PermissionStates = Partial<Record<Permission, PermissionState>>;

export function createPermissionStore(
  { permissions }: Services,
  phone: PhoneStore,
) {
  const store = createStore<PermissionStates>(() => ({}));

  async function read(permission: Permission) {
    const granted = await permissions.isGranted(permission).catch(() => false);
    // Android reveals "denied for good" only in answer to a request.
    const blocked = store.getState()[permission] === 'blocked';
    if (granted || !blocked) {
      store.setState({ [permission]: granted ? 'granted' : 'denied' });
    }
  }

  async function ask(permission: Permission) {
    if (store.getState()[permission] === 'blocked') {
      permissions.openAppInfo();
    } else {
      store.setState({ [permission]: await permissions.request(permission) });
    }
  }

  phone.follow(isAwake, awake => {
    if (awake) {
      PERMISSIONS.forEach(read);
    }
  });

  return { ...store, ask };
}

export type PermissionStore = ReturnType<typeof createPermissionStore>;

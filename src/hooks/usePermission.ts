import { useStore } from 'zustand';
import type { Permission } from 'src/services/permissions';
import { useApp } from './useApp';

export function usePermission(permission: Permission) {
  const { permissions } = useApp();
  const state = useStore(permissions, states => states[permission]);
  return {
    granted: state === 'granted',
    // Not the opposite of `granted`: both are false until the first read.
    refused: state === 'denied' || state === 'blocked',
    blocked: state === 'blocked',
    ask: () => permissions.ask(permission),
  };
}

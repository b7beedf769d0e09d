import { createStore } from 'zustand/vanilla';
import type { Services } from 'src/services';
import type { Battery } from 'src/services/system';
import type { PhoneStore } from './phoneStore';

export function createBatteryStore({ system }: Services, phone: PhoneStore) {
  const store = createStore<Battery>(() => ({ pluggedIn: false, percent: 0 }));
  phone.whileAwake(() => system.onBattery(battery => store.setState(battery)));
  return store;
}

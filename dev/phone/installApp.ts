import { createStore } from 'zustand/vanilla';
import { createApp } from 'src/App';
import type { Services } from 'src/services';
import { createStandIns } from '../standIns';
import type { Phone } from './createPhone';

/** Runs the app on the phone, and starts it afresh whenever its process is killed. */
export function installApp(
  phone: Phone,
  createServices: (phone: Phone) => Services = createStandIns,
) {
  const start = () => createApp(createServices(phone));
  const app = createStore(start);
  phone.watch(state => state.process)(() => app.setState(start()));
  return app;
}

export type RunningApp = ReturnType<typeof installApp>;

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { PostedNotification } from 'src/domain/notifications/groups';
import type { AppWindow } from 'src/services/lock';
import type { Permission, PermissionState } from 'src/services/permissions';
import type { Watch } from 'src/services/watch';
import { topLayer, type PhoneState } from './state';

const LOG_LENGTH = 50;

/** A simulated Android phone: its buttons, its dialogs and its side of the lock. */
export function createPhone(initial: PhoneState) {
  const store = createStore(() => initial);
  const { getState: get, setState: set } = store;
  const watchers = new Set<() => void>();
  const backListeners = new Set<(pressedIn: AppWindow) => void>();
  let onAnswer = (_choice: string | null) => {};

  store.subscribe(() => watchers.forEach(check => check()));

  function watch<Value>(select: (state: PhoneState) => Value): Watch<Value> {
    return listener => {
      let last = select(get());
      const check = () => {
        if (!shallow(last, select(get()))) {
          last = select(get());
          listener(last);
        }
      };
      watchers.add(check);
      return () => watchers.delete(check);
    };
  }

  const onBack: Watch<AppWindow> = listener => {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  };

  function record(request: string) {
    set({ log: [...get().log, request].slice(-LOG_LENGTH) });
  }

  function answer(choice: string | null) {
    set({ dialog: null });
    onAnswer(choice);
  }

  function ask(title: string, ...choices: string[]) {
    onAnswer(null);
    return new Promise<string | null>(resolve => {
      onAnswer = resolve;
      set({ dialog: { title, choices } });
    });
  }

  function sleep() {
    const { lockEnabled, hasSystemLock } = get();
    set({ screenOn: false, locked: lockEnabled, systemLocked: hasSystemLock });
    answer(null);
  }

  function wake() {
    set({ screenOn: true });
  }

  function killApp() {
    set({ process: get().process + 1, dialog: null });
  }

  function restart() {
    sleep();
    set({
      boot: get().boot + 1,
      bootedAt: Date.now(),
      openApp: 'Home',
      call: null,
    });
    killApp();
    wake();
  }

  function pressHome() {
    const { locked, hasSecret } = get();
    set({ openApp: 'Home', locked: locked && hasSecret });
    answer(null);
  }

  function pressBack() {
    const layer = topLayer(get());
    if (layer === 'lock' || layer === 'main') {
      [...backListeners].forEach(listener => listener(layer));
    } else if (layer === 'dialog') {
      answer(null);
    } else if (layer === 'otherApp') {
      pressHome();
    }
  }

  return {
    ...store,
    watch,
    onBack,
    record,
    ask,
    answer,
    sleep,
    wake,
    killApp,
    restart,
    pressHome,
    pressBack,
    openVeranda: () => set({ openApp: 'Veranda' }),
    launch(title: string) {
      record(`Open ${title}`);
      set({ openApp: title });
    },
    post(posted: PostedNotification) {
      const others = get().notifications.filter(
        ({ key }) => key !== posted.key,
      );
      set({ notifications: [...others, posted] });
    },
    ring: () => set({ call: 'Incoming call', screenOn: true }),
    endCall: () => set({ call: null }),
    allows: (name: Permission) => get().permissions[name] === 'granted',
    demand(name: Permission) {
      if (get().permissions[name] !== 'granted') {
        throw new Error(`No ${name} permission`);
      }
    },
    setPermission: (name: Permission, state: PermissionState) =>
      set({ permissions: { ...get().permissions, [name]: state } }),
    listenerCount: () => watchers.size + backListeners.size,
  };
}

export type Phone = ReturnType<typeof createPhone>;

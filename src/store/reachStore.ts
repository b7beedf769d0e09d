import { createStore } from 'zustand/vanilla';
import {
  CHAT_APPS,
  chatLink,
  type ChatApp,
} from 'src/domain/contacts/chatApps';
import type { Recipient } from 'src/domain/lock/actions';
import type { Services } from 'src/services';
import type { NoticeStore } from './noticeStore';
import type { PeopleStore } from './peopleStore';
import type { PhoneStore } from './phoneStore';

// Android takes about this long to report a call that it has accepted.
const CALL_START_MS = 2000;

const callRefusals = {
  inCall: 'End the current call first.',
  noTelephony: 'This device can’t make calls.',
  noSim: 'There is no SIM card.',
  airplaneMode: 'Airplane mode is on.',
};

interface Peers {
  phone: PhoneStore;
  people: PeopleStore;
  notices: NoticeStore;
}

/** Calls, texts and chats, and the chat apps that are installed. */
export function createReachStore(
  { dialler, system }: Services,
  { phone, people, notices }: Peers,
) {
  const store = createStore<{ chatApps: ChatApp[] }>(() => ({ chatApps: [] }));
  let lastCallAt = -Infinity;

  function markReached({ id }: Recipient) {
    people.update(id, {
      lastUsed: new Date(system.wallClock().now).toISOString(),
    });
  }

  async function call(to: Recipient) {
    const now = system.uptime().ms;
    if (now - lastCallAt < CALL_START_MS) {
      return;
    }
    lastCallAt = now;
    const outcome = phone.getState().inCall
      ? 'inCall'
      : await dialler.call(to.phoneE164);
    if (outcome === 'started') {
      markReached(to);
    } else {
      lastCallAt = -Infinity;
      notices.show(`Couldn’t call ${to.name}. ${callRefusals[outcome]}`);
    }
  }

  async function dial(to: Recipient) {
    await dialler.openDialler(to.phoneE164);
    markReached(to);
  }

  async function text(to: Recipient) {
    await dialler.openSms(to.phoneE164);
    markReached(to);
  }

  async function chat(to: Recipient, app: ChatApp) {
    await dialler.openLinkIn(app, chatLink(app, to.phoneE164));
    markReached(to);
    // The only app installed was not a choice, so a second one still brings the question.
    if (store.getState().chatApps.length > 1) {
      people.update(to.id, { chatApp: app });
    }
  }

  phone.soonAfterWaking(async () => {
    const installed = await Promise.all(
      CHAT_APPS.map(app => dialler.isInstalled(app)),
    );
    store.setState({
      chatApps: CHAT_APPS.filter((_, index) => installed[index]),
    });
  });

  return { ...store, call, dial, text, chat };
}

export type ReachStore = ReturnType<typeof createReachStore>;

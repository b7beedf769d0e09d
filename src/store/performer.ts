import { purposeOf, type LockAction } from 'src/domain/lock/actions';
import type { HandoffStore } from './handoffStore';
import type { NoticeStore } from './noticeStore';
import type { ReachStore } from './reachStore';

interface Peers {
  notices: NoticeStore;
  handoff: HandoffStore;
  reach: ReachStore;
}

function carryOut(action: LockAction, peers: Peers): Promise<void> | void {
  switch (action.kind) {
    case 'call':
      return peers.reach.call(action.to);
    case 'dial':
      return peers.reach.dial(action.to);
    case 'sms':
      return peers.reach.text(action.to);
    case 'chat':
      return peers.reach.chat(action.to, action.app);
    case 'settings':
      return peers.handoff.open({ name: action.page });
  }
}

/** Carries out an action. Only the lock store holds this, and it decides when. */
export function createPerformer(peers: Peers) {
  return async function perform(action: LockAction) {
    try {
      await carryOut(action, peers);
    } catch {
      peers.notices.show(`Couldn’t ${purposeOf(action)}.`);
    }
  };
}

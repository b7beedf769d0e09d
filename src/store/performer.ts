import { purposeOf, type LockAction } from 'src/domain/lock/actions';
import type { HandoffStore } from './handoffStore';
import type { NoticeStore } from './noticeStore';

interface Peers {
  notices: NoticeStore;
  handoff: HandoffStore;
}

function carryOut(action: LockAction, peers: Peers): Promise<void> | void {
  switch (action.kind) {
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

import { purposeOf, type LockAction } from 'src/domain/lock/actions';
import type { Services } from 'src/services';
import type { HandoffStore } from './handoffStore';
import type { MusicStore } from './musicStore';
import type { NoticeStore } from './noticeStore';
import type { PointStore } from './pointStore';
import type { ReachStore } from './reachStore';

interface Peers {
  notices: NoticeStore;
  handoff: HandoffStore;
  reach: ReachStore;
  points: PointStore;
  music: MusicStore;
}

function carryOut(
  action: LockAction,
  { apps, notifications, tools, sources }: Services,
  peers: Peers,
): Promise<void> | void {
  switch (action.kind) {
    case 'call':
      return peers.reach.call(action.to);
    case 'dial':
      return peers.reach.dial(action.to);
    case 'sms':
      return peers.reach.text(action.to);
    case 'chat':
      return peers.reach.chat(action.to, action.app);
    case 'app':
      return apps.launch(action.app.packageName);
    case 'notification':
      return notifications.open(action.key);
    case 'media':
      return peers.music.send(action.command);
    case 'flashlight':
      return tools.setFlashlight(action.on);
    case 'wifi':
      return tools.setWifi(action.on);
    case 'bluetooth':
      return tools.setBluetooth(action.on);
    case 'ringer':
      return tools.setRinger(action.mode);
    case 'story':
      return peers.handoff.read(action.link);
    case 'webSearch':
      peers.handoff.read(sources.suggest.resultsPage(action.query));
      return peers.points.countOpenedSearch();
    case 'settings':
      return peers.handoff.open({ name: action.page });
  }
}

/** Carries out an action. Only the lock store holds this, and it decides when. */
export function createPerformer(services: Services, peers: Peers) {
  return async function perform(action: LockAction) {
    try {
      await carryOut(action, services, peers);
    } catch {
      peers.notices.show(`Couldn’t ${purposeOf(action)}.`);
    }
  };
}

import type { LockAction } from './actions';

type LockPhase =
  | 'idle'
  | 'shown'
  | 'unlocking'
  | 'lockedOut'
  | 'systemPrompt'
  | 'paused'
  | 'dismissed';

interface LockState {
  phase: LockPhase;
  pending: LockAction | null;
  /** Numbers each unlock request, so that a late answer to an abandoned one opens nothing. */
  request: number;
}

export type LockEvent =
  | { type: 'screenOn' | 'screenOff' }
  | { type: 'unlockRequested'; action: LockAction | null }
  | { type: 'waitStarted' | 'waitEnded' }
  | { type: 'ownerRecognised'; request: number }
  | { type: 'unlocked' | 'cancelled' }
  | { type: 'callStarted' | 'callEnded' };

export const idleLock: LockState = { phase: 'idle', pending: null, request: 0 };

const ASKING: LockPhase[] = ['unlocking', 'lockedOut', 'systemPrompt'];

export function isAskingToUnlock(state: LockState): boolean {
  return ASKING.includes(state.phase);
}

export function reduceLock(state: LockState, event: LockEvent): LockState {
  const isIn = (...phases: LockPhase[]) => phases.includes(state.phase);
  const moveTo = (phase: LockPhase) => ({ ...state, phase });
  const dropTo = (phase: LockPhase) => ({ ...state, phase, pending: null });

  switch (event.type) {
    case 'screenOn':
      return isIn('idle', 'dismissed') ? moveTo('shown') : state;
    case 'screenOff':
      return dropTo('idle');
    case 'unlockRequested':
      return isIn('shown', 'paused', 'unlocking', 'lockedOut')
        ? {
            phase: 'unlocking',
            pending: event.action,
            request: state.request + 1,
          }
        : state;
    case 'waitStarted':
      return isIn('unlocking') ? moveTo('lockedOut') : state;
    case 'waitEnded':
      return isIn('lockedOut') ? moveTo('unlocking') : state;
    case 'ownerRecognised':
      return isIn('unlocking', 'lockedOut') && event.request === state.request
        ? moveTo('systemPrompt')
        : state;
    case 'unlocked':
      return dropTo('dismissed');
    case 'cancelled':
      return isIn(...ASKING) ? dropTo('shown') : state;
    case 'callStarted':
      return isIn('shown', ...ASKING) ? dropTo('paused') : state;
    case 'callEnded':
      return isIn('paused') ? moveTo('shown') : state;
  }
}

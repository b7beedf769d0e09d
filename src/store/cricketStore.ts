import { array, object, string } from 'yup';
import { MATCH_STATUSES, type CricketMatch } from 'src/domain/sources/cricket';
import { youngerThan } from 'src/domain/sources/freshness';
import { MINUTE } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import { createCachedSource } from './cachedSource';
import type { NetworkStore } from './networkStore';

const matchSchema = object({
  matchId: string().required(),
  teamA: string().required(),
  teamB: string().required(),
  scoreText: string().defined(),
  overs: string().defined(),
  status: string().oneOf(MATCH_STATUSES).required(),
  updatedAt: string().required(),
});

/** Holds the matches that are in play. */
export function createCricketStore(services: Services, network: NetworkStore) {
  const scores = createCachedSource<CricketMatch[]>(services, network, {
    key: 'cricket',
    schema: array(matchSchema).required(),
    isFresh: youngerThan(MINUTE),
    load: async () =>
      (await services.sources.cricket.live()).filter(
        match => match.status === 'live',
      ),
  });
  return { ...scores, poll: () => scores.keepFresh(scores.reload) };
}

import { number, object, type Schema } from 'yup';
import { createStore } from 'zustand/vanilla';
import { youngerThan, type AgeRule } from 'src/domain/sources/freshness';
import { MINUTE } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import type { Stop } from 'src/services/watch';
import type { NetworkStore } from './networkStore';
import { createSavedStore } from './savedStore';

const isRecentFailure = youngerThan(5 * MINUTE);

interface Cache<Value> {
  value: Value | null;
  fetchedAt: number;
}

interface CacheOptions<Value> {
  key: string;
  schema: Schema<Value>;
  isFresh: AgeRule;
  load(): Promise<Value>;
}

/** Use the cache, refresh it when old, keep it on failure, one request at a time. */
export function createCachedSource<Value>(
  { storage, system }: Services,
  network: NetworkStore,
  { key, schema, isFresh, load }: CacheOptions<Value>,
) {
  const cacheSchema: Schema = object({
    value: schema.nullable(),
    fetchedAt: number().required(),
  });
  const cache = createSavedStore<Cache<Value>>(storage, {
    key,
    schema: cacheSchema,
    initial: { value: null, fetchedAt: 0 },
  });
  const activity = createStore<{ loading: boolean; failedAt: number | null }>(
    () => ({ loading: false, failedAt: null }),
  );

  /** Asks the source however fresh the cache is. */
  async function reload() {
    if (activity.getState().loading || !network.mayRequest()) {
      return;
    }
    const fetchedAt = system.wallClock().now;
    activity.setState({ loading: true });
    try {
      cache.setState({ value: await load(), fetchedAt });
      activity.setState({ loading: false, failedAt: null });
    } catch {
      // Losing the screen or the connection is not the source's failure.
      activity.setState({
        loading: false,
        failedAt: network.mayRequest() ? fetchedAt : null,
      });
    }
  }

  async function refresh() {
    const clock = system.wallClock();
    const { failedAt } = activity.getState();
    const resting = failedAt !== null && isRecentFailure(failedAt, clock);
    if (!resting && !isFresh(cache.getState().fetchedAt, clock)) {
      await reload();
    }
  }

  /** Refreshes now, as the cache ages, and when the connection returns. */
  function keepFresh(everyMinute = refresh): Stop {
    const timer = setInterval(everyMinute, MINUTE);
    const unsubscribe = network.subscribe(refresh);
    refresh();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { ...cache, activity, reload, keepFresh };
}

export type CachedSource<Value> = ReturnType<typeof createCachedSource<Value>>;

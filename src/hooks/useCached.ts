import { useStore } from 'zustand';
import type { CachedSource } from 'src/store/cachedSource';
import { useApp } from './useApp';

export function useCached<Value>(source: CachedSource<Value>) {
  const { value, fetchedAt } = useStore(source);
  const { loading, failedAt } = useStore(source.activity);
  const online = useStore(useApp().network, state => state.online);
  return {
    value,
    fetchedAt,
    loading,
    unreachable: !online || failedAt !== null,
  };
}

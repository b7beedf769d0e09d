import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from 'src/hooks/useApp';
import { useIsVisible } from 'src/hooks/useVisible';

const TYPING_PAUSE_MS = 250;

export function useSuggestions(query: string): string[] {
  const { network, services } = useApp();
  const online = useStore(network, state => state.online);
  const wanted = useIsVisible() && online && query !== '';
  const [answer, setAnswer] = useState({
    query: '',
    suggestions: [] as string[],
  });

  useEffect(() => {
    if (!wanted) {
      return;
    }
    let overtaken = false;
    const timer = setTimeout(async () => {
      const suggestions = await services.sources.suggest
        .suggest(query)
        .catch(() => []);
      if (!overtaken) {
        setAnswer({ query, suggestions });
      }
    }, TYPING_PAUSE_MS);
    return () => {
      overtaken = true;
      clearTimeout(timer);
    };
  }, [query, wanted, services]);

  // The last answer stays while its query is being extended, so the section does not blink.
  return online && query.startsWith(answer.query) ? answer.suggestions : [];
}

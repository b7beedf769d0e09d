import { array, string } from 'yup';
import type { SuggestSource } from 'src/services/sources';
import { requestJson } from './http';

const MOST_SUGGESTIONS = 6;
const suggestionsSchema = array(string().defined()).required();

function withQuery(template: string, query: string): string {
  if (!template.includes('{query}')) {
    throw new Error('The search address has no {query}');
  }
  return template.replace('{query}', encodeURIComponent(query));
}

export function createSuggestSource(
  suggestUrl: string,
  resultsUrl: string,
): SuggestSource {
  return {
    async suggest(query) {
      const [, list] = await requestJson(
        { url: withQuery(suggestUrl, query) },
        array().required(),
      );
      const suggestions = suggestionsSchema.validateSync(list, {
        strict: true,
      });
      return [...new Set(suggestions)]
        .filter(Boolean)
        .slice(0, MOST_SUGGESTIONS);
    },
    resultsPage: query => withQuery(resultsUrl, query),
  };
}

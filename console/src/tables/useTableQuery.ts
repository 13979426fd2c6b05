import { useDebouncedCallback } from '@mantine/hooks';
import { useState } from 'react';
import { NavigationType, useLocation, useNavigationType } from 'react-router';

import { useSearchParam } from '@/console/src/hooks/useSearchParam';

/** Browsers limit the rate of URL changes, and a handheld scanner types faster than that. */
const URL_WRITE_DELAY_MS = 300;

export interface TableQuery {
  query: string;
  setQuery(query: string): void;
  /** Writes the query to the URL now. */
  flushQuery(): void;
}

/** Keeps a table's search in the URL parameter `paramName`. */
export function useTableQuery(paramName: string): TableQuery {
  const [urlQuery, setUrlQuery] = useSearchParam(paramName);
  const location = useLocation();
  const isParamChange = useNavigationType() === NavigationType.Replace;
  const [query, setQuery] = useState(urlQuery ?? '');
  const [previousLocation, setPreviousLocation] = useState(location);
  if (location !== previousLocation) {
    setPreviousLocation(location);
    // A link or the Back button replaces the query. The page's own write may be older than what is typed.
    if (!isParamChange) setQuery(urlQuery ?? '');
  }
  const writeQuery = useDebouncedCallback((text: string, expectedUrl: string) => {
    if (window.location.href === expectedUrl) setUrlQuery(text);
  }, URL_WRITE_DELAY_MS);
  return {
    query,
    setQuery(text) {
      setQuery(text);
      writeQuery(text, window.location.href);
      if (text === '') writeQuery.flush();
    },
    flushQuery: () => writeQuery.flush(),
  };
}

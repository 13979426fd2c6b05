import { parsePath, useSearchParams } from 'react-router';

/** Returns a function that sets URL parameters, removes those without a value, and keeps the others. */
export function useSearchParamWriter() {
  const [, setSearchParams] = useSearchParams();
  return (values: Record<string, string | null>): void => {
    // The rendered parameters lack a change that was made since the last render.
    const nextParams = new URLSearchParams(parsePath(window.location.hash.slice(1)).search);
    for (const [name, value] of Object.entries(values)) {
      if (value) nextParams.set(name, value);
      else nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true });
  };
}

/** Keeps a filter in the URL, so that a link can open a filtered list. */
export function useSearchParam(name: string) {
  const [searchParams] = useSearchParams();
  const writeParams = useSearchParamWriter();
  return [searchParams.get(name), (value: string | null) => writeParams({ [name]: value })] as const;
}

import { useSearchParams } from 'react-router';

/** Keeps a filter in the URL, so that a link can open a filtered list. */
export function useSearchParam(name: string) {
  const [searchParams, setSearchParams] = useSearchParams();
  function setValue(value: string | null): void {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true });
  }
  return [searchParams.get(name), setValue] as const;
}

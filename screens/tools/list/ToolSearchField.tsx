import { useState, type ComponentProps } from 'react';

import { SearchField } from '@/components/forms/SearchField';
import { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';
import { useIndexBuild } from '@/hooks/data/useIndexBuild';

/** Builds the search index while the keyboard opens, so that a list that is only browsed does not pay for it. */
export function ToolSearchField(fieldProps: ComponentProps<typeof SearchField>) {
  const [wasFocused, setWasFocused] = useState(false);
  useIndexBuild(ToolSearchIndex, wasFocused);
  return <SearchField {...fieldProps} onFocus={() => setWasFocused(true)} />;
}

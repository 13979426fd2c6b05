import { useCallbackRef } from '@mantine/hooks';
import { memo } from 'react';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { Option } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';

const MAX_WIDTH = { sm: 220 };

/** A change of another URL parameter, such as the search, does not render it while `data` keeps its identity. */
const MemoizedSelect = memo(SearchSelect);

/** Sets the URL parameter `name`, by which the page filters its rows. */
export function FilterSelect({ name, label, data }: { name: string; label: string; data: Option[] }) {
  const [value, setValue] = useSearchParam(name);
  return (
    <MemoizedSelect
      clearable
      aria-label={label}
      placeholder={label}
      data={data}
      value={value}
      onChange={useCallbackRef(setValue)}
      flex="1 1 8rem"
      maw={MAX_WIDTH}
    />
  );
}

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import type { Option } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';

/** Sets the URL parameter `name`, by which the page filters its rows. */
export function FilterSelect({ name, label, data }: { name: string; label: string; data: Option[] }) {
  const [value, setValue] = useSearchParam(name);
  return (
    <SearchSelect
      clearable
      aria-label={label}
      placeholder={label}
      data={data}
      value={value}
      onChange={setValue}
      flex="1 1 8rem"
      maw={{ sm: 220 }}
    />
  );
}

import { Box, Combobox, TextInput, useCombobox } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { ScanSearch } from 'lucide-react';
import { Fragment, useCallback, useDeferredValue, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { getRecordPagePath } from '@/console/src/shell/recordPagePaths';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { createRecordSearch, getResultKey } from './recordSearch';
import { SearchResultOption } from './SearchResultOption';
import { useUnfocusedTyping } from './useUnfocusedTyping';

import './search.css';

interface GlobalSearchProps {
  /** Must show the field, which a narrow window hides in its menu. */
  onReveal(): void;
  onNavigate(): void;
}

/** Finds any record by text, or by a code from a handheld scanner. */
export function GlobalSearch({ onReveal, onNavigate }: GlobalSearchProps) {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  const recordView = useRecordView();
  const inputRef = useRef<HTMLInputElement>(null);
  const combobox = useCombobox();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchRecords = useRecordSelector(
    useCallback((view) => createRecordSearch(view, i18n.language), [i18n.language]),
  );
  const { results } = useRecordSelector(
    useCallback(() => searchRecords(deferredQuery), [deferredQuery, searchRecords]),
  );
  const lastTool = results.findLast(({ collection }) => collection === 'tools');

  function changeQuery(text: string): void {
    setQuery(text);
    combobox.resetSelectedOption();
    if (text.trim()) combobox.openDropdown();
    else combobox.closeDropdown();
  }

  /** Selects the text, so that the next code replaces it. */
  function focusField(): void {
    flushSync(onReveal);
    inputRef.current?.focus();
    inputRef.current?.select();
  }

  function openPath(path: string | null): void {
    if (!path) return;
    changeQuery('');
    inputRef.current?.blur();
    onNavigate();
    void navigate(path);
  }

  function submitQuery(): void {
    // A scanner's Enter arrives before the results of its code are rendered.
    const { certainResult } = searchRecords(query);
    if (certainResult) openPath(getRecordPagePath(recordView, certainResult));
    else focusField();
  }

  useUnfocusedTyping(focusField);
  useHotkeys([['mod+K', focusField]]);

  return (
    <Box
      component="form"
      role="search"
      mb="xs"
      onSubmit={(event) => {
        event.preventDefault();
        submitQuery();
      }}
    >
      <Combobox
        store={combobox}
        keepMounted={false}
        position="bottom-start"
        width="min(440px, 100vw - 20px)"
        shadow="md"
        classNames={{ option: 'search-option' }}
      >
        <Combobox.Target withExpandedAttribute>
          <TextInput
            ref={inputRef}
            aria-label={t('console.search.label')}
            placeholder={t('console.search.label')}
            leftSection={<ScanSearch size={18} />}
            value={query}
            onChange={(event) => changeQuery(event.currentTarget.value)}
            onFocus={() => changeQuery(query)}
            onBlur={() => combobox.closeDropdown()}
          />
        </Combobox.Target>
        <Combobox.Dropdown>
          {deferredQuery && results.length === 0 && (
            <Combobox.Empty role="status">{t('common.noMatches')}</Combobox.Empty>
          )}
          <Combobox.Options
            aria-label={t('console.search.label')}
            hidden={results.length === 0}
            mah="70dvh"
            style={{ overflowY: 'auto' }}
          >
            {results.map((result) => (
              <Fragment key={getResultKey(result)}>
                <SearchResultOption
                  result={result}
                  onSelect={() => openPath(getRecordPagePath(recordView, result))}
                />
                {result === lastTool && (
                  <Combobox.Option
                    value="allTools"
                    fw={600}
                    py="xs"
                    ta="center"
                    onClick={() => openPath(`/tools?${new URLSearchParams({ search: query })}`)}
                  >
                    {t('console.search.allTools')}
                  </Combobox.Option>
                )}
              </Fragment>
            ))}
          </Combobox.Options>
        </Combobox.Dropdown>
      </Combobox>
    </Box>
  );
}

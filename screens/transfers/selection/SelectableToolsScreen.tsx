import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { RowSelectionContext } from '@/components/cards/selectableRows';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { Screen } from '@/components/layout/Screen';
import { Grid } from '@/components/layout/Stack';
import { canHoldTools, hasRole } from '@/domain/roles';
import { listUserTools } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { SelectionActions } from './SelectionActions';
import { useToolSelection } from './useToolSelection';

interface SelectableToolsScreenProps extends ComponentProps<typeof Screen> {
  hasTools: boolean;
  isListed(tool: Tool): boolean;
  /** Lists what Select all selects: every match, whether or not its row is loaded. */
  listAllTools(): readonly Tool[];
  startsSelecting?: boolean;
}

/** Returns the props for a list that has all of its tools at hand. */
export function describeLoadedList(tools: readonly Tool[]) {
  const toolIds = new Set(tools.map(({ id }) => id));
  return {
    hasTools: tools.length > 0,
    isListed: ({ id }: Tool) => toolIds.has(id),
    listAllTools: () => tools,
  };
}

/** A `Screen` whose tool rows can be selected and moved together. Select is offered to those who can move any. */
export function SelectableToolsScreen({
  hasTools,
  isListed,
  listAllTools,
  startsSelecting = false,
  children,
  ...screenProps
}: SelectableToolsScreenProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { rowSelection, selectedTools, resetSelection, endSelection, markDrafted } =
    useToolSelection(startsSelecting);
  const canSelect = useRecordSelector(
    (view) =>
      hasTools &&
      canHoldTools(user) &&
      (!hasRole(user, 'crew') || listUserTools(view, user.id).some(isListed)),
  );
  const idleProps = canSelect && {
    headerActions: (
      <>
        <IconButton
          variant="onBrand"
          icon={ListChecks}
          label={t('toolSelection.select')}
          onPress={resetSelection}
        />
        {screenProps.headerActions}
      </>
    ),
  };
  const selectingProps = rowSelection && {
    title: t('toolSelection.selectedCount', { count: selectedTools.length }),
    subtitle: screenProps.title,
    headerActions: (
      <IconButton variant="onBrand" icon={X} label={t('toolSelection.stop')} onPress={endSelection} />
    ),
    footer: (
      <>
        <Grid>
          <Button
            variant="text"
            isCompact
            label={t('toolSelection.clear')}
            isDisabled={selectedTools.length === 0}
            onPress={resetSelection}
          />
          <Button
            variant="text"
            isCompact
            label={t('toolSelection.selectAll')}
            onPress={() => rowSelection.setSelected(listAllTools(), true)}
          />
        </Grid>
        <SelectionActions tools={selectedTools} onDrafted={markDrafted} onStored={endSelection} />
      </>
    ),
  };
  return (
    <Screen {...screenProps} {...(selectingProps ?? idleProps)}>
      <RowSelectionContext value={rowSelection}>{children}</RowSelectionContext>
    </Screen>
  );
}

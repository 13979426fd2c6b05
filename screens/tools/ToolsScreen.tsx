import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, radii, spacing } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';

import { TOOL_GROUPINGS } from './list/toolGroups';
import { ToolSearchScreen } from './list/ToolSearchScreen';
import type { ToolRoutes } from './routes';
import { useCanEditCatalog } from './useCanEditCatalog';

function GroupingTile({ groupBy }: ToolRoutes['ToolGroups']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon: TileIcon } = TOOL_GROUPINGS[groupBy];
  return (
    <Touchable
      onPress={() => navigation.navigate('ToolGroups', { groupBy })}
      style={[styles.tile, toneStyles.brand]}
    >
      <TileIcon size={24} color={colors.brand} />
      <AppText variant="captionStrong" color={colors.brand} isCentered>
        {t(`tools.groups.${groupBy}.title`)}
      </AppText>
    </Touchable>
  );
}

export function ToolsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEditCatalog();
  const registerAction = {
    icon: Plus,
    label: t('operations.registerTool'),
    onPress: () => navigation.navigate('RegisterTool'),
  };
  return (
    <ToolSearchScreen
      title={t('tools.title')}
      isTab
      headerActions={canEdit && <IconButton variant="accent" {...registerAction} />}
      listHeader={
        <Grid minColumnWidth={90}>
          <GroupingTile groupBy="people" />
          <GroupingTile groupBy="places" />
          <GroupingTile groupBy="kits" />
        </Grid>
      }
      emptyState={
        <EmptyState
          icon={Drill}
          title={t('tools.noTools')}
          message={t(canEdit ? 'tools.noToolsEditorHint' : 'tools.noToolsHint')}
        >
          {canEdit && <Button {...registerAction} label={t('tools.registerFirst')} />}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.cardGap,
    borderRadius: radii.card,
  },
});

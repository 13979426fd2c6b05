import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { colors, radii, spacing } from '@/components/theme/tokens';
import { toneStyles } from '@/components/theme/toneStyles';
import { hasKits } from '@/domain/records/featureUse';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';

import { EmptyCatalog } from './EmptyCatalog';
import { TOOL_GROUPINGS } from './list/toolGroups';
import { ToolSearchScreen } from './list/ToolSearchScreen';
import type { ToolRoutes } from './routes';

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
  const canEdit = useCanEditCatalog('registerTool');
  const showsKits = useRecordSelector(hasKits);
  return (
    <ToolSearchScreen
      title={t('tools.title')}
      isTab
      headerActions={
        canEdit && (
          <IconButton
            variant="accent"
            icon={Plus}
            label={t('operations.registerTool')}
            onPress={() => navigation.navigate('RegisterTool')}
          />
        )
      }
      listHeader={
        <Grid minColumnWidth={84}>
          <GroupingTile groupBy="people" />
          <GroupingTile groupBy="places" />
          {showsKits && <GroupingTile groupBy="kits" />}
        </Grid>
      }
      emptyState={<EmptyCatalog />}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.cardGap,
    borderRadius: radii.card,
  },
});

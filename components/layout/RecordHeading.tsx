import { colors } from '@/components/theme/tokens';

import { AppText } from './AppText';
import { Column } from './Stack';

/** Names a record at the top of the content, on a screen whose header buttons leave no room for the name. */
export function RecordHeading({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column gap="none">
      <AppText variant="headline" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {!!subtitle && <AppText color={colors.secondaryText}>{subtitle}</AppText>}
    </Column>
  );
}

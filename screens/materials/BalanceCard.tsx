import type { PropsWithChildren } from 'react';

import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/cards/IconTile';
import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import type { Icon } from '@/components/theme/icons';
import { formatAmount } from '@/domain/materials/formatAmount';
import type { Item, Quantity } from '@/domain/materials/types';

import { StockPills } from './StockPills';

/** The header can cut a longer name, whose end is often what distinguishes two items. */
const MAX_HEADER_NAME_LENGTH = 36;

interface BalanceCardProps {
  icon: Icon;
  label: string;
  item: Item;
  balance: Quantity;
}

/** A quantity of `item` in large figures. The children are further pills. */
export function BalanceCard({ icon, label, item, balance, children }: PropsWithChildren<BalanceCardProps>) {
  return (
    <Card>
      {item.name.length > MAX_HEADER_NAME_LENGTH && <AppText variant="label">{item.name}</AppText>}
      <Row gap="gutter">
        <IconTile icon={icon} size={60} />
        <Column gap="xs" isFlexible>
          <AppText variant="caption">{`${label} · ${item.sku}`}</AppText>
          <AppText variant="display" testID="balance" aria-live="polite">
            {formatAmount(balance, item)}
          </AppText>
          <Row gap="xs" isWrapping>
            <StockPills item={item} />
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

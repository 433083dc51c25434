import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TappableCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Currency } from '@/domain/currencies';
import type { PricedItem } from '@/domain/types';
import { money } from '@/i18n/format';

interface Props {
  item: PricedItem;
  currency: Currency;
  onPress: (item: PricedItem) => unknown;
}

function priceOrigin(item: PricedItem) {
  if (!item.builtIn) return 'myItem';
  if (item.userPrice !== null) return 'myPrice';
  return item.price === item.typicalPrice ? null : 'myRate';
}

export const CatalogueRow = memo(function CatalogueRow({ item, currency, onPress }: Props) {
  const { t } = useTranslation();
  const origin = priceOrigin(item);
  const price = money(item.price, currency);
  const per = item.unit === 'each' ? t('catalogue.each') : t('catalogue.per', { unit: item.unit });
  return (
    <TappableCard aria-label={`${item.name}, ${price} ${per}`} onPress={() => onPress(item)}>
      <FigureRow
        icon={item.kind === 'labour' ? 'account-hard-hat-outline' : 'package-variant-closed'}
        caption={per}
        value={price}
      >
        <Text variant="name">{item.name}</Text>
        <Row wrap>
          <Text variant="detail" colour="muted">
            {t('catalogue.itemDetail', {
              trade: t(`common.trades.${item.trade}`),
              kind: t(`common.kinds.${item.kind}`),
            })}
          </Text>
          {origin && (
            <Text variant="figure" colour="coral">
              {t(`catalogue.${origin}`)}
            </Text>
          )}
        </Row>
      </FigureRow>
    </TappableCard>
  );
});

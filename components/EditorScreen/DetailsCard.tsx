import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TappableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ProjectEstimate } from '@/domain/types';
import { longDate } from '@/i18n/format';
import { space } from '@/theme';
import { TRADE_ICONS } from '@/theme/tradeIcons';

import { DetailsDialog } from './DetailsDialog';

interface Props {
  project: ProjectEstimate;
}

export function DetailsCard({ project: { header, signature } }: Props) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const facts = [
    t(`common.trades.${header.trade}`),
    header.currency,
    header.siteAddress,
    header.clientContact,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <TappableCard
        aria-label={t('editor.editDetails')}
        accessibilityHint={`${header.clientName} ${facts}`}
        onPress={() => setEditing(true)}
      >
        <Row style={styles.row}>
          <Icon name={TRADE_ICONS[header.trade]} />
          <View style={styles.facts}>
            <Text variant="title" colour={header.clientName ? 'ink' : 'coral'}>
              {header.clientName || t('editor.addClient')}
            </Text>
            <Text variant="detail" colour="muted">
              {facts}
            </Text>
          </View>
          <Icon name="pencil-outline" colour="muted" />
        </Row>
        {signature && (
          <Notice icon="draw-pen">
            {t('editor.signedBy', { name: signature.signerName, date: longDate(signature.signedOn) })}
          </Notice>
        )}
      </TappableCard>
      {editing && <DetailsDialog project={header} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.l },
  facts: { flex: 1, gap: 2 },
});

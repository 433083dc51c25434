import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TemplateDetailsDialog } from '@/components/Templates/TemplateDetailsDialog';
import { TappableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Template } from '@/domain/types';
import type { TemplateDetails } from '@/domain/validation';
import { useAppDispatch } from '@/redux/hooks';
import { changeTemplateDetails } from '@/redux/templateSaveThunks';
import { space } from '@/theme';
import { TRADE_ICONS } from '@/theme/tradeIcons';

interface Props {
  template: Template;
}

export function TemplateDetailsCard({ template: { id, name, trade, currency } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const facts = t('templates.editorFacts', { trade: t(`common.trades.${trade}`), currency });

  async function save(details: TemplateDetails) {
    if ((await dispatch(changeTemplateDetails(id, details))) !== null) setEditing(false);
  }

  return (
    <>
      <TappableCard
        aria-label={t('templates.editDetails')}
        accessibilityHint={facts}
        onPress={() => setEditing(true)}
      >
        <Row style={styles.row}>
          <Icon name={TRADE_ICONS[trade]} />
          <View style={styles.facts}>
            <Text variant="title">{facts}</Text>
            <Text variant="detail" colour="muted">
              {t('templates.editorHint')}
            </Text>
          </View>
          <Icon name="pencil-outline" colour="muted" />
        </Row>
      </TappableCard>
      {editing && (
        <TemplateDetailsDialog
          title={t('templates.details')}
          initial={{ name, trade }}
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.l },
  facts: { flex: 1, gap: 2 },
});

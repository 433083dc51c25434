import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TemplatePreview } from '@/components/Templates/TemplatePreview';
import { TemplateRow } from '@/components/Templates/TemplateRow';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { summaryOf } from '@/domain/templates';
import { useAppDispatch } from '@/redux/hooks';
import { addStarters, type ListedStarter } from '@/redux/starterThunks';
import { sizes } from '@/theme';

export function StarterRow({ template, added }: ListedStarter) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [previewing, setPreviewing] = useState(false);
  const { name, currency } = template.header;

  async function add() {
    await dispatch(addStarters([template]));
    setPreviewing(false);
  }

  const action = added ? (
    <View style={styles.added}>
      <Icon name="check" colour="green" />
      <Text variant="figure" colour="green">
        {t('templates.added')}
      </Text>
    </View>
  ) : (
    <Button
      layout="stacked"
      label={t('templates.add')}
      aria-label={t('templates.addNamed', { name })}
      icon="plus"
      variant="add"
      onPress={add}
    />
  );

  return (
    <>
      <TemplateRow template={summaryOf(template)} onPress={() => setPreviewing(true)} action={action} />
      {previewing && (
        <Dialog
          title={name}
          closeLabel={t('common.close')}
          onClose={() => setPreviewing(false)}
          actions={!added && <Button label={t('templates.addToMine')} variant="add" onPress={add} />}
        >
          <TemplatePreview template={template} currency={currency} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ added: { alignItems: 'center', minWidth: sizes.touch } });

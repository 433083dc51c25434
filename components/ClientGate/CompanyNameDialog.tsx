import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { useRuledForm } from '@/hooks/useRuledForm';
import { rules } from '@/i18n/rules';
import { saveCompany } from '@/redux/companySlice';
import { useAppDispatch } from '@/redux/hooks';

interface Props {
  onDone: (saved: boolean) => void;
}

const schema = rules.company.pick({ name: true });

export function CompanyNameDialog({ onDone }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useRuledForm(schema, { name: '' });
  const save = handleSubmit(async (fields) => {
    await dispatch(saveCompany(fields));
    onDone(true);
  });
  return (
    <Dialog
      title={t('pdf.companyTitle')}
      unsaved={formState.isDirty}
      onClose={() => onDone(false)}
      actions={
        <Button variant="main" label={t('common.save')} disabled={!formState.isValid} onPress={save} />
      }
    >
      <Text colour="slate">{t('pdf.companyMessage')}</Text>
      <FormField control={control} name="name" label={t('settings.name')} autoCapitalize="words" autoFocus />
    </Dialog>
  );
}

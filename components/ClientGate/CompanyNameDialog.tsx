import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/ui/FormDialog';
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
  const form = useRuledForm(schema, { name: '' });
  async function save(fields: { name: string }) {
    await dispatch(saveCompany(fields));
    onDone(true);
  }

  return (
    <FormDialog title={t('pdf.companyTitle')} form={form} onSave={save} onClose={() => onDone(false)}>
      <Text colour="slate">{t('pdf.companyMessage')}</Text>
      <FormField
        control={form.control}
        name="name"
        label={t('settings.name')}
        autoCapitalize="words"
        autoFocus
      />
    </FormDialog>
  );
}

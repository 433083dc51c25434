import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ScrollBody } from '@/components/ui/Screen';
import { clientView } from '@/domain/clientView';
import type { ProjectEstimate } from '@/domain/types';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuledForm } from '@/hooks/useRuledForm';
import { calendarDate } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { signProject } from '@/redux/clientThunks';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { goBack } from '@/utils/navigation';
import { showDone } from '@/utils/toast';

import { SignatureField } from './SignatureField';
import { Summary } from './Summary';

interface Props {
  project: ProjectEstimate;
}

const schema = z.object({ signerName: rules.name });

export function SigningForm({ project }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const company = useAppSelector((state) => state.company);
  const today = calendarDate(new Date());
  const view = useMemo(() => clientView(project, company, today), [project, company, today]);

  const { control, handleSubmit, formState } = useRuledForm(schema, { signerName: view.clientName });
  const { isDirty, isValid } = formState;
  const [drawing, setDrawing] = useState<string | null>(null);
  const [touchingPad, setTouchingPad] = useState(false);
  const allowLeaving = useLeaveGuard(isDirty || drawing !== null);

  const accept = handleSubmit(async ({ signerName }) => {
    if (drawing === null) return;
    await dispatch(signProject(project.header.id, signerName, drawing));
    allowLeaving();
    goBack();
    showDone(t('signature.accepted'));
  });

  return (
    <ScrollBody scrollEnabled={!touchingPad}>
      <Summary view={view} />
      <Card title={t('signature.statement')}>
        <FormField
          control={control}
          name="signerName"
          label={t('signature.signerName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SignatureField date={today} drawing={drawing} onChange={setDrawing} onTouch={setTouchingPad} />
        <Button
          variant="main"
          icon="check"
          label={t('signature.accept')}
          disabled={!isValid || !drawing}
          onPress={accept}
        />
      </Card>
    </ScrollBody>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProjectDetailsFields } from '@/components/ProjectDetails/ProjectDetailsFields';
import { CurrencyNotice } from '@/components/Templates/CurrencyNotice';
import { TemplatePicker } from '@/components/Templates/TemplatePicker';
import { TemplatePreview } from '@/components/Templates/TemplatePreview';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import type { TemplateEstimate } from '@/domain/types';

import { SourceCard } from './SourceCard';
import { useNewProject } from './useNewProject';

interface Props {
  /** Set when a template's "Use" led here. */
  template?: TemplateEstimate;
}

export function NewProjectScreen({ template }: Props) {
  const { t } = useTranslation();
  const { form, start, startFromTemplate } = useNewProject(template?.header);
  const [trade, currency] = useWatch({ control: form.control, name: ['trade', 'currency'] });
  const [picking, setPicking] = useState(false);
  const closePicker = () => setPicking(false);

  // It shows where the user is looking: at the top, or under the currency once they have changed that.
  const currencyNotice = template && <CurrencyNotice saved={template.header.currency} used={currency} />;
  const currencyChanged = form.formState.dirtyFields.currency;

  const buttons = template ? (
    <FloatingButton
      grow
      label={t('templates.createProject')}
      icon="check"
      variant="main"
      onPress={() => startFromTemplate(template.header)}
    />
  ) : (
    <>
      <FloatingButton
        grow
        layout="stacked"
        label={t('projects.blank')}
        icon="file-outline"
        onPress={() => start('blank')}
      />
      <FloatingButton
        grow
        layout="stacked"
        label={t('projects.fromTemplate')}
        icon="content-copy"
        onPress={() => setPicking(true)}
      />
      <FloatingButton
        grow
        layout="stacked"
        label={t('projects.fromPhotos')}
        icon="camera-outline"
        variant="main"
        onPress={() => start('photos')}
      />
    </>
  );

  return (
    <Screen title={t('projects.new')} floating={buttons}>
      <ScrollBody>
        {template && (
          <SourceCard template={template} currency={currency}>
            {!currencyChanged && currencyNotice}
          </SourceCard>
        )}
        <Card>
          <ProjectDetailsFields control={form.control} currencyNote={currencyChanged && currencyNotice} />
        </Card>
      </ScrollBody>
      {picking && (
        <TemplatePicker
          trade={trade}
          currency={currency}
          preview={(picked) => <TemplatePreview template={picked} currency={currency} />}
          action={({ header }) => (
            <Button
              label={t('templates.useTemplate')}
              icon="check"
              variant="main"
              onPress={() => startFromTemplate(header, closePicker)}
            />
          )}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}

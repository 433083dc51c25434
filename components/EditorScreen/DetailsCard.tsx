import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ProjectEstimate } from '@/domain/types';
import { longDate } from '@/i18n/format';

import { DetailsDialog } from './DetailsDialog';
import { FactsCard } from './FactsCard';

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
      <FactsCard
        label={t('editor.editDetails')}
        trade={header.trade}
        title={header.clientName || t('editor.addClient')}
        titleColour={header.clientName ? 'ink' : 'coral'}
        detail={facts}
        onEdit={() => setEditing(true)}
      >
        {signature && (
          <Notice icon="draw-pen">
            {t('editor.signedBy', { name: signature.signerName, date: longDate(signature.signedOn) })}
          </Notice>
        )}
      </FactsCard>
      {editing && <DetailsDialog project={header} onClose={() => setEditing(false)} />}
    </>
  );
}

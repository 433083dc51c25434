import { useTranslation } from 'react-i18next';

import { useClientGate } from '@/components/ClientGate/useClientGate';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ProjectEstimate } from '@/domain/types';

interface Props {
  project: ProjectEstimate;
}

export function ClientActions({ project }: Props) {
  const { t } = useTranslation();
  const { preview, sign, share, dialog } = useClientGate(project.header.id);
  return (
    <>
      <FloatingButton
        grow
        layout="stacked"
        icon="file-eye-outline"
        label={t('pdf.preview')}
        onPress={preview}
      />
      <FloatingButton grow layout="stacked" icon="draw" label={t('signature.sign')} onPress={sign} />
      <FloatingButton
        grow
        layout="stacked"
        icon="share-variant"
        variant="main"
        label={t('pdf.share')}
        onPress={share}
      />
      {dialog}
    </>
  );
}

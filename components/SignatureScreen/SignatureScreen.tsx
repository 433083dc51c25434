import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { signingObstacle } from '@/domain/signing';
import type { ProjectEstimate } from '@/domain/types';
import { useAppSelector } from '@/redux/hooks';

import { SigningForm } from './SigningForm';

interface Props {
  project: ProjectEstimate;
}

export function SignatureScreen({ project }: Props) {
  const { t } = useTranslation();
  const companyName = useAppSelector((state) => state.company.name);
  // Decided once, or signing would swap the form for "already signed" as the screen slides away.
  const [obstacle] = useState(() => signingObstacle(project));
  return (
    <Screen title={t('signature.title')} subtitle={companyName || undefined}>
      {/* iOS would take a stroke to the right for a swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {obstacle ? (
        <ScrollBody>
          <EmptyState
            icon="draw"
            title={t('signature.cannotSign')}
            hint={t(`signature.obstacles.${obstacle}`)}
          />
        </ScrollBody>
      ) : (
        <SigningForm project={project} />
      )}
    </Screen>
  );
}

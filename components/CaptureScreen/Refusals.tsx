import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeError } from '@/i18n/describeError';
import type { Refusal } from '@/redux/photoThunks';

interface Props {
  refusals: readonly Refusal[];
  onDismiss: () => void;
}

/** Stays on the screen, as a toast could name only the last bad file of a batch. */
export function Refusals({ refusals, onDismiss }: Props) {
  const { t } = useTranslation();
  if (refusals.length === 0) return null;
  return (
    <Card role="alert">
      <Row spread>
        <Text variant="title">{t('capture.refusedTitle')}</Text>
        <Button layout="icon" variant="plain" icon="close" label={t('capture.dismiss')} onPress={onDismiss} />
      </Row>
      {refusals.map(({ name, error }, index) => (
        <Notice key={index} warning>
          {t('capture.refused', { name, cause: describeError(error) })}
        </Notice>
      ))}
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { TemplateEstimate } from '@/domain/types';
import { useAppDispatch } from '@/redux/hooks';
import { addStarters } from '@/redux/starterThunks';

interface Props {
  starter: TemplateEstimate;
}

export function AddStarterButton({ starter }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [added, setAdded] = useState(false);
  return (
    <Button
      label={t(added ? 'templates.addedToMine' : 'templates.addToMine')}
      icon={added ? 'check' : 'plus'}
      disabled={added}
      onPress={() => dispatch(addStarters([starter])).then(() => setAdded(true))}
    />
  );
}

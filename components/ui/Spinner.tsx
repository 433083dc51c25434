import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colours, type Colour } from '@/theme';

interface Props {
  colour?: Colour;
  large?: boolean;
}

export function Spinner({ colour = 'coralBright', large }: Props) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      color={colours[colour]}
      size={large ? 'large' : 'small'}
      aria-label={t('common.loading')}
    />
  );
}

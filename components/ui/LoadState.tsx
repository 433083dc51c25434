import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface Props {
  error: string | undefined;
  retry: () => unknown;
}

/** Stands in for data that has not come: a spinner, or why it failed. */
export function LoadState({ error, retry }: Props) {
  const { t } = useTranslation();
  if (error === undefined) {
    return (
      <View style={styles.loading}>
        <Spinner large />
      </View>
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" title={t('common.cannotOpen')} hint={error}>
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ loading: { padding: space.xxl } });

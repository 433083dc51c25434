import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Dialog } from './Dialog';
import { StoredImage } from './StoredImage';

interface Props {
  path: string;
  title: string;
  onClose: () => void;
  actions?: ReactNode;
}

export function PhotoViewer({ path, ...dialog }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog} tall closeLabel={t('common.close')}>
      <StoredImage path={path} label={dialog.title} fit="contain" style={styles.photo} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClientGate } from '@/components/ClientGate/useClientGate';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LoadState } from '@/components/ui/LoadState';
import { Screen, useScrollContentStyle } from '@/components/ui/Screen';
import type { ProjectEstimate } from '@/domain/types';
import { useLoaded } from '@/hooks/useLoaded';
import { composePdf } from '@/redux/clientThunks';
import { colours, radii, shadows, space } from '@/theme';

import { DocumentView } from './DocumentView';

interface Props {
  project: ProjectEstimate;
}

function Page({ id }: { id: string }) {
  const { t } = useTranslation();
  const { data, error, retry } = useLoaded(
    useCallback(() => composePdf(id), [id]),
    (state) => state.estimates.revision,
  );
  return (
    <View style={[styles.body, useScrollContentStyle()]}>
      {data ? (
        <View style={styles.paper}>
          <DocumentView html={data.html} label={t('pdf.previewTitle')} />
        </View>
      ) : (
        <LoadState error={error} retry={retry} />
      )}
    </View>
  );
}

export function PreviewScreen({ project: { header } }: Props) {
  const { t } = useTranslation();
  const { share, dialog } = useClientGate(header.id);
  return (
    <Screen
      title={t('pdf.previewTitle')}
      subtitle={header.title}
      floating={
        <FloatingButton grow variant="main" icon="share-variant" label={t('pdf.share')} onPress={share} />
      }
    >
      <Page id={header.id} />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  paper: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: space.m,
    marginVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: colours.white,
    boxShadow: shadows.card,
  },
});

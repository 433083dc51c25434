import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import type { StorageUsage } from '@/db/usage';
import { useLoaded } from '@/hooks/useLoaded';
import { fileSize } from '@/i18n/format';
import { deleteAllData, fetchStorageUsage } from '@/redux/appSlice';
import { useAppDispatch } from '@/redux/hooks';
import { confirm } from '@/utils/prompts';

const FILE_KINDS = ['photos', 'signatures', 'pdfs', 'logos'] as const;

function UsageRows({ usage }: { usage: StorageUsage }) {
  const { t } = useTranslation();
  const { projects, templates, bytes } = usage.records;
  const records = t('settings.records', {
    projects: t('settings.projects', { count: projects }),
    templates: t('settings.templates', { count: templates }),
  });
  return (
    <>
      <AmountRow label={records} value={fileSize(bytes)} />
      {FILE_KINDS.map((kind) => (
        <AmountRow
          key={kind}
          label={t(`settings.${kind}`, { count: usage[kind].count })}
          value={fileSize(usage[kind].bytes)}
        />
      ))}
      <AmountRow
        strong
        label={t('common.total')}
        value={fileSize(Object.values(usage).reduce((sum, part) => sum + part.bytes, 0))}
      />
    </>
  );
}

export function StorageCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data, error, retry } = useLoaded(fetchStorageUsage, (state) => state.company.logoPath);

  async function deleteAll() {
    const agreed =
      (await confirm({
        title: t('settings.deleteAllTitle'),
        message: t('settings.deleteAllMessage'),
        label: t('settings.deleteAllContinue'),
        danger: true,
      })) &&
      (await confirm({
        title: t('settings.deleteAllAgainTitle'),
        message: t('settings.deleteAllAgainMessage'),
        label: t('settings.deleteAllConfirm'),
        danger: true,
      }));
    if (agreed) await dispatch(deleteAllData());
  }

  return (
    <Card title={t('settings.storage')}>
      <Notice icon="cellphone-lock">{t('settings.onThisPhone')}</Notice>
      {data ? <UsageRows usage={data} /> : <LoadState error={error} retry={retry} />}
      <Button
        label={t('settings.deleteAll')}
        icon="delete-forever-outline"
        variant="dangerTile"
        onPress={deleteAll}
      />
    </Card>
  );
}

import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/Templates/GroupHeading';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { NoMatches } from '@/components/ui/NoMatches';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePagedList } from '@/hooks/usePagedList';
import { searchTemplates } from '@/redux/templateListThunks';
import { TRADE_ICONS } from '@/theme/tradeIcons';

import { ListedRow } from './ListedRow';
import { NewTemplateDialog } from './NewTemplateDialog';

const openStarters = () => router.navigate('/template/starters');

export function TemplatesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const list = usePagedList(
    useCallback((limit: number) => searchTemplates(search, limit), [search]),
    (state) => state.estimates.revision,
  );
  const noTemplates = (
    <EmptyState icon="content-copy" title={t('templates.empty')} hint={t('templates.emptyHint')}>
      <Button label={t('templates.browseStarters')} variant="main" onPress={openStarters} />
    </EmptyState>
  );

  return (
    <Screen
      tab
      title={t('common.tabs.templates')}
      actions={<Button label={t('templates.startersShort')} icon="star-outline" onPress={openStarters} />}
      toolbar={<Field search label={t('templates.search')} value={search} onChangeText={setSearch} />}
      floating={
        <FloatingButton
          label={t('templates.new')}
          icon="plus"
          variant="add"
          onPress={() => setCreating(true)}
        />
      }
    >
      <PagedList
        list={list}
        empty={search.trim() === '' ? noTemplates : <NoMatches />}
        renderItem={({ item, index }) => (
          <>
            {item.trade !== list.data?.[index - 1]?.trade && (
              <GroupHeading title={t(`common.trades.${item.trade}`)} icon={TRADE_ICONS[item.trade]} />
            )}
            <ListedRow {...item} />
          </>
        )}
      />
      {creating && <NewTemplateDialog onClose={() => setCreating(false)} />}
    </Screen>
  );
}

import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { NoMatches } from '@/components/ui/NoMatches';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { STATUSES, type Status } from '@/domain/types';
import { usePagedList } from '@/hooks/usePagedList';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { setPreferences } from '@/redux/preferencesSlice';
import { searchProjects } from '@/redux/projectThunks';

import { ProjectRow } from './ProjectRow';

const openNewProject = () => router.navigate('/project/new');

export function ProjectsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState('');
  const status = useAppSelector((state) => state.preferences.statusFilter);
  const list = usePagedList(
    useCallback((limit: number) => searchProjects({ search, status }, limit), [search, status]),
    (state) => state.estimates.revision,
  );
  const filterBy = (statusFilter: Status | null) => dispatch(setPreferences({ statusFilter }));
  const filters = [
    { value: null, label: t('projects.all') },
    ...STATUSES.map((value) => ({ value, label: t(`common.statuses.${value}`) })),
  ];
  const hasNoProjects = list.data?.length === 0 && search === '' && status === null;

  function emptyState() {
    if (status !== null) {
      return (
        <EmptyState
          icon="filter-outline"
          title={t(search === '' ? 'projects.noneWithStatus' : 'projects.noMatchWithStatus', {
            status: t(`common.statuses.${status}`),
          })}
        >
          <Button label={t('projects.showAll')} onPress={() => filterBy(null)} />
        </EmptyState>
      );
    }
    if (search !== '') return <NoMatches />;
    return (
      <EmptyState icon="camera-outline" title={t('projects.empty')} hint={t('projects.emptyHint')}>
        <Button label={t('projects.new')} icon="plus" variant="main" onPress={openNewProject} />
      </EmptyState>
    );
  }

  return (
    <Screen
      tab
      title={t('common.tabs.projects')}
      toolbar={
        <>
          <Field search label={t('projects.search')} value={search} onChangeText={setSearch} />
          <Chips
            label={t('projects.filter')}
            hideLabel
            scroll
            options={filters}
            value={status}
            onChange={filterBy}
          />
        </>
      }
      floating={
        !hasNoProjects && (
          <FloatingButton label={t('projects.new')} icon="plus" variant="add" onPress={openNewProject} />
        )
      }
    >
      <PagedList list={list} empty={emptyState()} renderItem={({ item }) => <ProjectRow {...item} />} />
    </Screen>
  );
}

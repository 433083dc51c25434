import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TappableCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import type { ProjectSummary } from '@/db/projects';
import { money, shortDate } from '@/i18n/format';
import { TRADE_ICONS } from '@/theme/tradeIcons';

import { useDeleteProject } from './useDeleteProject';

export const ProjectRow = memo(function ProjectRow(project: ProjectSummary) {
  const { t } = useTranslation();
  const deleteProject = useDeleteProject();
  const { id, title, clientName, status } = project;
  const total = money(project.total, project.currency);
  return (
    <SwipeToDelete onDelete={() => deleteProject(project)}>
      <TappableCard
        aria-label={[
          title,
          clientName,
          t(`common.trades.${project.trade}`),
          t(`common.statuses.${status}`),
          total,
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.navigate({ pathname: '/project/[id]', params: { id } })}
      >
        <FigureRow icon={TRADE_ICONS[project.trade]} caption={shortDate(project.updatedAt)} value={total}>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text colour={clientName ? 'slate' : 'muted'} numberOfLines={1}>
            {clientName || t('projects.noClient')}
          </Text>
          <StatusChip status={status} />
        </FigureRow>
      </TappableCard>
    </SwipeToDelete>
  );
});

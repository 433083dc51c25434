import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TappableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { NEXT_STATUSES, statusAllowsSigning } from '@/domain/status';
import type { Project, Status } from '@/domain/types';
import { useAppDispatch } from '@/redux/hooks';
import { changeStatus } from '@/redux/projectThunks';
import { colours, radii, shadows, sizes, space } from '@/theme';

interface Props {
  project: Project;
}

export function StatusMenu({ project: { id, status } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);

  async function moveTo(next: Status) {
    if (await dispatch(changeStatus(id, next))) setOpen(false);
  }

  return (
    <>
      <Tappable
        aria-label={t('editor.changeStatus', { status: t(`common.statuses.${status}`) })}
        onPress={() => setOpen(true)}
        style={styles.tile}
      >
        <StatusChip status={status} />
        <Icon name="chevron-down" size={sizes.smallIcon} />
      </Tappable>
      {open && (
        <Sheet title={t('editor.statusTitle')} onClose={() => setOpen(false)}>
          {NEXT_STATUSES[status].map((next) => (
            <TappableCard key={next} aria-label={t(`common.statuses.${next}`)} onPress={() => moveTo(next)}>
              <StatusChip status={next} />
              <Text variant="title">{t(`editor.statusHints.${next}`)}</Text>
            </TappableCard>
          ))}
          {statusAllowsSigning(status) && (
            <View style={styles.note}>
              <Notice>{t('editor.acceptedBySigning')}</Notice>
            </View>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.m,
    borderRadius: radii.tile,
    backgroundColor: colours.white,
    boxShadow: shadows.tile,
  },
  note: { padding: space.l },
});

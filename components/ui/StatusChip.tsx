import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Status } from '@/domain/types';
import { sizes, space, type Colour } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  status: Status;
}

const STATUS_LOOKS: Record<Status, { icon: IconName; colour: Colour }> = {
  Draft: { icon: 'pencil-outline', colour: 'muted' },
  Sent: { icon: 'send-outline', colour: 'amber' },
  Accepted: { icon: 'check-decagram', colour: 'green' },
  Declined: { icon: 'close-circle-outline', colour: 'red' },
};

export function StatusChip({ status }: Props) {
  const { t } = useTranslation();
  const { icon, colour } = STATUS_LOOKS[status];
  return (
    <Row style={styles.chip}>
      <Icon name={icon} colour={colour} size={sizes.smallIcon} />
      <Text variant="figure" colour={colour}>
        {t(`common.statuses.${status}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { gap: space.xs } });

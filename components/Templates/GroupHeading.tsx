import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colours, radii, sizes, space } from '@/theme';

interface Props {
  title: string;
  icon?: IconName;
}

export function GroupHeading({ title, icon }: Props) {
  return (
    <Row style={styles.heading}>
      {icon && <Icon name={icon} colour="coral" size={sizes.smallIcon} />}
      <Text variant="name" colour="slate" role="heading">
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'flex-start',
    gap: space.s,
    marginHorizontal: space.m,
    marginTop: space.m,
    marginBottom: 2,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radii.round,
    backgroundColor: colours.card,
  },
});

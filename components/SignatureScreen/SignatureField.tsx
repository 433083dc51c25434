import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { fieldBox, FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { CalendarDate } from '@/domain/types';
import { longDate } from '@/i18n/format';
import { colours, space } from '@/theme';

import { Pad, type PadHandle } from './Pad';

interface Props {
  date: CalendarDate;
  drawing: string | null;
  onChange: (drawing: string | null) => void;
  /** Says whether a finger is on the pad, so that the page can hold still. */
  onTouch: (touching: boolean) => void;
}

// Fixed, so that the keyboard never resizes the pad.
const PAD_HEIGHT = 170;

export function SignatureField({ date, drawing, onChange, onTouch }: Props) {
  const { t } = useTranslation();
  const pad = useRef<PadHandle>(null);

  function clear() {
    pad.current?.clear();
    onChange(null);
  }

  return (
    <FieldFrame label={t('signature.title')}>
      <View
        role="group"
        aria-label={t('signature.pad')}
        style={[fieldBox, styles.box]}
        onTouchStart={() => onTouch(true)}
        onTouchEnd={() => onTouch(false)}
        onTouchCancel={() => onTouch(false)}
      >
        <View style={styles.line}>
          <Text variant="detail" colour="muted" centred>
            {t('signature.padHint')}
          </Text>
        </View>
        <Pad ref={pad} drawing={drawing} onDraw={onChange} />
      </View>
      <Row spread>
        <Text colour="slate">{t('common.labelled', { label: t('pdf.date'), value: longDate(date) })}</Text>
        <Button
          label={t('signature.clear')}
          icon="eraser"
          variant="plain"
          disabled={!drawing}
          onPress={clear}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { height: PAD_HEIGHT, alignItems: 'stretch', overflow: 'hidden' },
  line: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: space.l,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colours.grey,
  },
});

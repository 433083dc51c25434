import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { scaledQuantity, withoutRepeatedLots } from '@/domain/templates';
import { computeTotals } from '@/domain/totals';
import type { DecimalText, ProjectEstimate, TemplateEstimate } from '@/domain/types';
import { money } from '@/i18n/format';
import { useAppDispatch } from '@/redux/hooks';
import { insertTemplate, undoInsert } from '@/redux/templateUseThunks';
import { flushPendingEdits } from '@/utils/pendingEdits';
import { showDone } from '@/utils/toast';

import { PreviewLines } from './PreviewLines';
import { TemplatePicker } from './TemplatePicker';

interface Props {
  project: ProjectEstimate;
  onClose: () => void;
}

export function InsertTemplateDialog({ project: { header, items }, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [times, setTimes] = useState('1');
  // A half-typed number arrives while Insert is running, too late for its closure.
  const latestTimes = useRef(times);

  function changeTimes(value: DecimalText) {
    latestTimes.current = value;
    setTimes(value);
  }

  async function insert(template: TemplateEstimate) {
    if (!(await flushPendingEdits())) return;
    const lineIds = await dispatch(insertTemplate(header.id, template.header.id, latestTimes.current));
    if (!lineIds) return;
    onClose();
    showDone(t('templates.inserted', { count: lineIds.length }), {
      label: t('common.undo'),
      onPress: () => dispatch(undoInsert(header.id, lineIds)),
    });
  }

  function preview(template: TemplateEstimate) {
    const lines = template.items.map((line) => ({ ...line, quantity: scaledQuantity(line, times) }));
    const wanted = withoutRepeatedLots(lines, items);
    return (
      <>
        <Row wrap spread>
          <Text variant="title">{t('templates.times')}</Text>
          <Stepper
            name={t('templates.timesName')}
            unit={t('templates.timesUnit')}
            value={times}
            onChange={changeTimes}
          />
        </Row>
        <AmountRow
          strong
          label={t('templates.addsToTotal')}
          value={money(computeTotals(wanted, header).total, header.currency)}
        />
        <Notice>{t('templates.insertHint')}</Notice>
        <PreviewLines lines={lines} wanted={wanted} currency={header.currency} />
      </>
    );
  }

  return (
    <TemplatePicker
      trade={header.trade}
      currency={header.currency}
      preview={preview}
      action={(template) => (
        <Button
          label={t('templates.insertTimes')}
          icon="plus"
          variant="add"
          disabled={withoutRepeatedLots(template.items, items).length === 0}
          onPress={() => insert(template)}
        />
      )}
      onClose={onClose}
    />
  );
}

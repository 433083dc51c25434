import { useState } from 'react';

import { MeasureDialog } from '@/components/Measure/MeasureDialog';
import type { Estimate, LineItem } from '@/domain/types';
import { t } from '@/i18n';
import { choose } from '@/utils/prompts';

/** Asks about placeholder quantities. Measuring one stops the action, so that the user sees the new total first. */
export function useUnmeasuredCheck() {
  const [measuring, setMeasuring] = useState<{ estimate: Estimate; line: LineItem } | null>(null);

  async function passes(estimate: Estimate, action: 'sign' | 'share') {
    const unmeasured = estimate.items.filter((item) => item.needsMeasure);
    const [line] = unmeasured;
    if (!line) return true;
    const count = unmeasured.length;
    const answer = await choose({
      title: t('pdf.unmeasuredTitle', { count }),
      message: t('pdf.unmeasuredMessage', { count, name: line.name }),
      options: [
        { value: 'anyway', label: t(`pdf.anyway.${action}`) },
        { value: 'measure', label: t('common.measure') },
      ],
    });
    if (answer === 'measure') setMeasuring({ estimate, line });
    return answer === 'anyway';
  }

  return { passes, dialog: measuring && <MeasureDialog {...measuring} onClose={() => setMeasuring(null)} /> };
}

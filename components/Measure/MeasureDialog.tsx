import { withMeasured } from '@/domain/measuring';
import type { Estimate, LineItem } from '@/domain/types';
import { editItems } from '@/redux/estimateThunks';
import { useAppDispatch } from '@/redux/hooks';

import { MeasureForm } from './MeasureForm';

interface Props {
  estimate: Estimate;
  line: LineItem;
  onClose: () => void;
}

/** Measures a line of a stored estimate, together with the rest of its job. */
export function MeasureDialog({ estimate, line, onClose }: Props) {
  const dispatch = useAppDispatch();
  return (
    <MeasureForm
      line={line}
      lines={estimate.items}
      onApply={(quantities) =>
        dispatch(
          editItems(estimate.header.id, (items) => items.map((item) => withMeasured(item, quantities))),
        )
      }
      onClose={onClose}
    />
  );
}

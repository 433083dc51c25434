import { useLocalSearchParams } from 'expo-router';

import { EstimateGate } from '@/components/EstimateGate';
import { LineItemScreen } from '@/components/LineItemScreen/LineItemScreen';

export default function LineItemRoute() {
  const { estimateId, itemId } = useLocalSearchParams<{ estimateId: string; itemId?: string }>();
  return (
    <EstimateGate id={estimateId}>
      {(estimate) => <LineItemScreen estimate={estimate} itemId={itemId} />}
    </EstimateGate>
  );
}

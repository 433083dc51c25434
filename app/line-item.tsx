import { useLocalSearchParams } from 'expo-router';

import { EstimateGate } from '@/components/EstimateGate';
import { LineItemScreen } from '@/components/LineItemScreen/LineItemScreen';

export default function LineItemRoute() {
  const { estimateId, itemId, name } = useLocalSearchParams<{
    estimateId: string;
    itemId?: string;
    name?: string;
  }>();
  return (
    <EstimateGate id={estimateId}>
      {(estimate) => <LineItemScreen estimate={estimate} itemId={itemId} newName={name} />}
    </EstimateGate>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { EstimateGate } from '@/components/EstimateGate';
import { ReviewScreen } from '@/components/ReviewScreen/ReviewScreen';

export default function ReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EstimateGate id={id} type="project">
      {(project) => <ReviewScreen project={project.header} />}
    </EstimateGate>
  );
}

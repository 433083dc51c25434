import { useLocalSearchParams } from 'expo-router';

import { EstimateGate } from '@/components/EstimateGate';
import { PreviewScreen } from '@/components/PreviewScreen/PreviewScreen';

export default function PreviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EstimateGate id={id} type="project">
      {(project) => <PreviewScreen project={project} />}
    </EstimateGate>
  );
}

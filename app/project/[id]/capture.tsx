import { useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/components/CaptureScreen/CaptureScreen';
import { EstimateGate } from '@/components/EstimateGate';

export default function CaptureRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EstimateGate id={id} type="project">
      {(project) => <CaptureScreen project={project.header} />}
    </EstimateGate>
  );
}

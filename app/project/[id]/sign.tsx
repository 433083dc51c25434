import { useLocalSearchParams } from 'expo-router';

import { EstimateGate } from '@/components/EstimateGate';
import { SignatureScreen } from '@/components/SignatureScreen/SignatureScreen';

export default function SignatureRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EstimateGate id={id} type="project">
      {(project) => <SignatureScreen project={project} />}
    </EstimateGate>
  );
}

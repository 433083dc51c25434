import { useLocalSearchParams } from 'expo-router';

import { EstimateGate } from '@/components/EstimateGate';
import { NewProjectScreen } from '@/components/NewProjectScreen/NewProjectScreen';

export default function UseTemplateRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EstimateGate id={id} type="template">
      {(template) => <NewProjectScreen template={template} />}
    </EstimateGate>
  );
}

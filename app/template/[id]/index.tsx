import { useLocalSearchParams } from 'expo-router';

import { EstimateGate } from '@/components/EstimateGate';
import { TemplateEditorScreen } from '@/components/TemplateEditorScreen/TemplateEditorScreen';

export default function TemplateRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EstimateGate id={id} type="template">
      {(template) => <TemplateEditorScreen template={template} />}
    </EstimateGate>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { ProjectEditor } from '@/components/EditorScreen/ProjectEditor';
import { EstimateGate } from '@/components/EstimateGate';

export default function ProjectRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EstimateGate id={id} type="project">
      {(project) => <ProjectEditor project={project} />}
    </EstimateGate>
  );
}

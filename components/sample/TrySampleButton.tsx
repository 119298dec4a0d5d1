import { ActionButton } from '@/components/ui/ActionButton';
import { SAMPLE_ID } from '@/constants/samplePlan';
import { useRuntime } from '@/hooks/useApp';
import { useOpenProject } from '@/hooks/useAppNavigation';
import { createSample } from '@/stores/sample';

export function TrySampleButton() {
  const { services, stores, sample } = useRuntime();
  const openProject = useOpenProject();

  function openAfresh() {
    // A toast from the previous sample would offer to undo an edit that is gone.
    stores.messages.getState().dismiss();
    sample.setState(createSample(services, stores));
    openProject(SAMPLE_ID);
  }

  return <ActionButton look="link" label="Try a sample plan" onPress={openAfresh} />;
}

import { ActionButton } from '@/components/ui/ActionButton';
import { SAMPLE_ID } from '@/constants/samplePlan';
import { useActions, useRuntime } from '@/hooks/useApp';
import { useOpenProject } from '@/hooks/useAppNavigation';
import { createSample } from '@/stores/sample';

export function TrySampleButton() {
  const { services, stores, sample } = useRuntime();
  const { dismissToast } = useActions();
  const openProject = useOpenProject();

  function openAfresh() {
    // A toast from the previous sample would offer to undo an edit that is gone.
    dismissToast();
    sample.setState(createSample(services, stores));
    openProject(SAMPLE_ID);
  }

  return <ActionButton look="link" label="Try a sample plan" onPress={openAfresh} />;
}

import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import type { Routes } from '@/constants/routes';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { RuntimeContext, useRuntime } from '@/hooks/useApp';
import { useCloseThen } from '@/hooks/useAppNavigation';

/** The routes that add nothing and send nothing. Any that is not listed is closed to the sample. */
const OPEN_ROUTES: string[] = [
  'Projects',
  'Project',
  'CatchUp',
  'DeletePhase',
  'Find',
  'PhaseMenu',
  'PlanMenu',
  'ShiftPlan',
  'TaskMenu',
  'ViewMenu',
] satisfies (keyof Routes)[];

function isOpenToSample({ name, params = {} }: { name: string; params?: object }): boolean {
  // An editor that is opened on nothing makes a new task or phase.
  if (name === 'TaskEditor') return 'taskId' in params;
  if (name === 'PhaseEditor') return 'phaseId' in params;
  return OPEN_ROUTES.includes(name);
}

/** Runs a route of the sample plan on the sample's own stores. */
export function SampleScope({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const route = useRoute();
  const sample = useStore(runtime.sample);
  if (!sample || !isOpenToSample(route)) return <OnlyASample />;

  // With two panes the sample can be restarted while it is shown. Its new ids then reset the chart.
  const { services, stores, deliveryId } = sample;
  return (
    <RuntimeContext key={deliveryId} value={{ ...runtime, services, stores }}>
      {children}
    </RuntimeContext>
  );
}

function OnlyASample() {
  const closeThen = useCloseThen();
  const { startNew } = useProjectActions();
  return (
    <Sheet
      title="This is only a sample"
      footer={<ActionButton label="Create a project" onPress={closeThen(startNew)} style={fill} />}
    >
      <Label ink="muted">
        Move, resize and tick off its tasks as you like. It is not saved, and cannot be added to,
        set up, shared or exported.
      </Label>
    </Sheet>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { PillToggle } from '@/components/ui/PillToggle';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { TIERS, TIER_NAMES } from '@/constants/features';
import { SHADOW, SIZE, SPACE } from '@/constants/theme';
import { STORE_SWITCHES, type FakeBilling } from '@/dev/fakeBilling';
import { editAsOtherParticipant } from '@/dev/otherParticipant';
import { generatedPlan } from '@/dev/samples/generatedPlan';
import { kitchenSample } from '@/dev/samples/kitchen';
import { useTier } from '@/hooks/tiers/useTier';
import { useServices, useStores } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { copyProject } from '@/planning/creating/copyProject';
import type { FakeDrive } from '@/test/fakes/drive';
import type { Tier } from '@/types/billing.types';
import type { Day } from '@/types/calendar.types';

const TIER_OPTIONS = TIERS.map((value) => ({ value, label: TIER_NAMES[value] }));
const SWITCH_OPTIONS = STORE_SWITCHES.map((value) => ({ value, label: value }));

const SAMPLES = {
  Kitchen: kitchenSample,
  '100 tasks': (start: Day) => generatedPlan(100, { start, years: 1 }),
  '5,000 tasks': (start: Day) => generatedPlan(5000, { start, years: 10 }),
};

interface DevPanelProps {
  billing: FakeBilling;
  fakeDrive: FakeDrive;
}

/** Steers the stand-ins. It opens from a tab at the top of the window. */
export function DevPanel({ billing, fakeDrive }: DevPanelProps) {
  const { top } = useSafeAreaInsets();
  const { device } = useServices();
  const { entitlement, projects, sync, messages } = useStores();
  const { behaviour, boughtElsewhere } = useStore(billing.controls);
  const tier = useTier();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);

  function setTier(next: Tier) {
    billing.controls.setState({ tier: next });
    entitlement.setState({ tier: next });
  }

  function load(sample: typeof kitchenSample) {
    projects.getState().put(copyProject(sample(today), device.newId, device.now()));
    setOpen(false);
  }

  async function letOtherEdit() {
    messages.getState().say(await editAsOtherParticipant(fakeDrive, device));
    await sync.getState().syncAll();
    setOpen(false);
  }

  return (
    <View style={[styles.place, { top }]}>
      <Tappable aria-label="Developer panel" hitSlop={SPACE.sm} onPress={() => setOpen(!isOpen)}>
        <Label kind="section" ink="muted" style={styles.tab}>
          Dev
        </Label>
      </Tappable>
      {isOpen && (
        <Panel style={styles.panel}>
          <Section title="Tier">
            <PillToggle label="Tier" options={TIER_OPTIONS} value={tier} onChange={setTier} />
          </Section>
          <Section title="Bought on another device">
            <PillToggle
              label="Bought on another device"
              options={TIER_OPTIONS}
              value={boughtElsewhere}
              onChange={(next) => billing.controls.setState({ boughtElsewhere: next })}
            />
          </Section>
          <Section title="Store">
            <PillToggle
              label="Store"
              options={SWITCH_OPTIONS}
              value={behaviour}
              onChange={(next) => billing.controls.setState({ behaviour: next })}
            />
          </Section>
          <Section title="Load a sample">
            <Line wraps>
              {Object.entries(SAMPLES).map(([name, sample]) => (
                <ActionButton key={name} look="small" label={name} onPress={() => load(sample)} />
              ))}
            </Line>
          </Section>
          <ActionButton look="small" label="The other participant edits" onPress={letOtherEdit} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tab: { fontSize: 9, paddingHorizontal: SPACE.sm },
  panel: { width: '100%', maxWidth: SIZE.column, boxShadow: SHADOW.floating },
});

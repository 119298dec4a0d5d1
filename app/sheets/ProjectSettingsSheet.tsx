import { DriveRow } from '@/components/drive/DriveRow';
import { ParticipantsSection } from '@/components/drive/ParticipantsSection';
import { Sheet } from '@/components/layout/Sheet';
import { DaysOffSection } from '@/components/settings/DaysOffSection';
import { HolidaySection } from '@/components/settings/HolidaySection';
import { WorkWeekSection } from '@/components/settings/WorkWeekSection';
import { ColourChoice } from '@/components/ui/ColourChoice';
import { PillToggle } from '@/components/ui/PillToggle';
import { Section } from '@/components/ui/Section';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/project/useSettings';

const WEEK_STARTS = [
  { value: 1, label: 'Monday' },
  { value: 0, label: 'Sunday' },
] as const;

export function ProjectSettingsSheet() {
  const { id, drive } = useProject();
  const { settings, change } = useSettings();
  return (
    <Sheet title="Project settings" subtitle={settings.name} isTall>
      <WorkWeekSection />
      <HolidaySection />
      <DaysOffSection />
      <Section title="Week start">
        <PillToggle
          label="Week start"
          options={WEEK_STARTS}
          value={settings.weekStart}
          onChange={(weekStart) => change({ weekStart })}
        />
      </Section>
      <Section title="Colour in the project list">
        <ColourChoice value={settings.colour} onChange={(colour) => change({ colour })} />
      </Section>
      {drive ? (
        <ParticipantsSection projectId={id} drive={drive} />
      ) : (
        <Section title="Drive participants">
          <DriveRow />
        </Section>
      )}
    </Sheet>
  );
}

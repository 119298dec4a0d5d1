import { useDeferredValue, useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { PersonChips } from '@/components/people/PersonChips';
import { DrawingPreview } from '@/components/share/DrawingPreview';
import { PeriodToggle } from '@/components/share/PeriodToggle';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PrintChoices } from '@/formats/pdf/options';
import { layOutPages } from '@/formats/pdf/write';
import { useProject } from '@/hooks/project/useProject';
import { usePrintOptions } from '@/hooks/sharing/usePrintOptions';
import { useSending } from '@/hooks/sharing/useSending';
import { useToday } from '@/hooks/useDateText';
import { periodOf } from '@/planning/outline/excerpt';
import { peopleOn } from '@/planning/people/names';
import { numberText } from '@/utils/countText';

export function PdfOptionsSheet() {
  const { tasks, settings } = useProject();
  const { makePdf } = useSending();
  const [person, setPerson] = useState<string>();
  const [weeks, setWeeks] = useState<number>();
  const [isOnePage, setOnePage] = useState(false);
  const [isPlain, setPlain] = useState(false);
  const period = periodOf(weeks, useToday(), settings.weekStart);
  const choices = { person, period, isOnePage, isPlain };
  // A long plan takes a moment to lay out, so the controls answer first.
  const previewed = useDeferredValue<PrintChoices | null>(choices, null);
  const people = peopleOn(tasks);

  return (
    <Sheet
      title="PDF options"
      isTall
      footer={
        <>
          <ActionButton
            look="plain"
            label="Print"
            onPress={() => makePdf('print', choices)}
            style={fill}
          />
          <ActionButton
            label="Export PDF"
            onPress={() => makePdf('sharePdf', choices)}
            style={fill}
          />
        </>
      }
    >
      {people.length > 0 && <PersonChips people={people} chosen={person} onChoose={setPerson} />}
      <PeriodToggle weeks={weeks} onChange={setWeeks} />
      <SwitchRow
        label="Fit on one page"
        detail="A long plan is shown by its phases, or on a longer page"
        value={isOnePage}
        onChange={setOnePage}
      />
      <SwitchRow
        label="Plain figure"
        detail="For a proposal: no progress and no today line"
        value={isPlain}
        onChange={setPlain}
      />
      {previewed && <FirstPage choices={previewed} />}
    </Sheet>
  );
}

function FirstPage({ choices }: { choices: PrintChoices }) {
  const project = useProject();
  const options = usePrintOptions(project.settings);
  const { pageCount, drawPreview, isPreviewCut } = layOutPages(project, { ...options, ...choices });
  const pages = numberText(pageCount);
  return (
    <Section title={isPreviewCut ? `The top of page 1 of ${pages}` : `Page 1 of ${pages}`}>
      {choices.isOnePage && pageCount > 1 && (
        <Label kind="caption" ink="warning">
          This is longer than a PDF’s page can be. Choose a shorter period, or group the tasks in
          phases.
        </Label>
      )}
      <DrawingPreview label="The first page of the PDF" drawing={drawPreview()} />
    </Section>
  );
}

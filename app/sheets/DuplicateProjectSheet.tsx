import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { DayField } from '@/components/ui/DayField';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useProject } from '@/hooks/project/useProject';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useActions } from '@/hooks/useApp';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { freshStart } from '@/planning/creating/freshStart';
import { overallSpan } from '@/planning/dates/days';
import { placedWithoutHolidays } from '@/planning/dates/lateHolidays';
import { missingYears } from '@/stores/holidays.store';

export function DuplicateProjectSheet({ navigation }: ScreenProps<'DuplicateProject'>) {
  const project = useProject();
  const { currentHolidays } = useActions();
  const calendar = useCalendar(project.settings);
  const { addCopy } = useProjectActions();
  const dates = useDateText();
  const [isFresh, setFresh] = useState(false);
  const [start, setStart] = useState(useToday());
  const source = isFresh ? freshStart(project, start, calendar) : project;
  const span = overallSpan(source.tasks);

  function create() {
    const missing = missingYears(currentHolidays(), source);
    const showList = () => navigation.popTo('Projects');
    return addCopy(isFresh ? placedWithoutHolidays(source, missing) : source, showList);
  }

  return (
    <Sheet
      title="Duplicate"
      subtitle={project.settings.name}
      footer={<ActionButton label="Create copy" onPress={create} style={fill} />}
    >
      <Panel isFlush>
        <MenuRow
          icon="copy"
          label="Exact copy"
          detail="The same dates and progress"
          isChosen={!isFresh}
          onPress={() => setFresh(false)}
        />
        <MenuRow
          icon="calendar"
          label="Fresh start"
          detail="From a new date, with progress cleared"
          isChosen={isFresh}
          onPress={() => setFresh(true)}
        />
      </Panel>
      {isFresh && (
        <Section title="Start date">
          <DayField label="Start date" value={start} onChange={setStart} />
          {span && <Label kind="caption" ink="muted">{`The copy runs ${dates.span(span)}.`}</Label>}
        </Section>
      )}
    </Sheet>
  );
}

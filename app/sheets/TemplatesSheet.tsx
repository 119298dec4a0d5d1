import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { PlanPreview } from '@/components/project/PlanPreview';
import { HolidayNotice } from '@/components/settings/HolidayNotice';
import { TemplateDateFields } from '@/components/templates/TemplateDateFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TEXT_LIMITS } from '@/constants/limits';
import { TEMPLATES } from '@/constants/templates';
import { useTemplatePlan, type TemplateChoice } from '@/hooks/project/useTemplatePlan';
import { useGate } from '@/hooks/tiers/useTier';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { summarize } from '@/planning/progress/summary';
import type { Day, Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Template } from '@/types/template.types';
import { cutToLength } from '@/utils/characters';
import { countText, durationText } from '@/utils/countText';

function usualChoice(template: Template, start: Day): TemplateChoice {
  return { template, start, end: null, workingDaysOnly: template.workingDaysOnly };
}

function sizeText(project: Project): string {
  const { span, taskCount } = summarize(project);
  const weeks = span ? Math.round((span.end - span.start + 1) / 7) : 0;
  return `${countText(taskCount, 'task')} · ${countText(weeks, 'week')}`;
}

export function TemplatesSheet({ route }: ScreenProps<'Templates'>) {
  const gate = useGate();
  const dates = useDateText();
  const [choice, setChoice] = useState(usualChoice(TEMPLATES[0], useToday()));
  const { template, workingDaysOnly } = choice;
  const typedName = cutToLength(route.params.name, TEXT_LIMITS.projectName).trimEnd();
  const { plan, country, create } = useTemplatePlan(typedName || template.name, choice);
  const { draft, shortfall } = plan;
  const endLabel = template.bigDay?.name ?? 'End date';

  function pick(edge: keyof Span, day: Day) {
    // With no big day the plan keeps its length, so only the date picked last counts.
    setChoice({ ...choice, end: template.bigDay ? choice.end : null, [edge]: day });
  }

  const footer = (
    <ActionButton
      label="Create project"
      disabled={shortfall !== null}
      onPress={() => gate('templates', create)}
      style={fill}
    />
  );

  return (
    <Sheet title="Templates" isTall footer={footer}>
      <Section title="Kind of plan" feature="templates">
        <Line wraps>
          {TEMPLATES.map((each) => (
            <ChoicePill
              key={each.name}
              role="radio"
              label={each.name}
              isChosen={each === template}
              onPress={() => each !== template && setChoice(usualChoice(each, choice.start))}
            />
          ))}
        </Line>
        <Label kind="caption" ink="muted">
          {template.description}
        </Label>
      </Section>
      <TemplateDateFields key={template.name} span={plan} endLabel={endLabel} onPick={pick} />
      <SwitchRow
        label="Working days only"
        detail={country ? `Skips weekends and holidays (${country.name})` : 'Skips weekends'}
        value={workingDaysOnly}
        onChange={(isOn) => setChoice({ ...choice, workingDaysOnly: isOn })}
      />
      <HolidayNotice project={draft} />
      {shortfall ? (
        <Notice
          title={`This plan needs at least ${durationText(shortfall.fewestDays, workingDaysOnly)}`}
          detail={`Start by ${dates.day(shortfall.latestStart)}, or make the ${endLabel.toLowerCase()} ${dates.day(shortfall.earliestEnd)} or later.`}
        />
      ) : (
        <Section title={sizeText(draft)}>
          <PlanPreview project={draft} />
        </Section>
      )}
    </Sheet>
  );
}

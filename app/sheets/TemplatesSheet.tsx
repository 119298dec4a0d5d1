import { Fragment, useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { TemplateCard } from '@/components/templates/TemplateCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { DayField } from '@/components/ui/DayField';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { PillToggle } from '@/components/ui/PillToggle';
import { Section } from '@/components/ui/Section';
import { TEXT_LIMITS } from '@/constants/limits';
import { TEMPLATES } from '@/constants/templates';
import { useServices } from '@/hooks/useApp';
import { useOpenProject, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { useProjectActions } from '@/hooks/useProjectActions';
import { summarize } from '@/planning/summary';
import { dayAtEdge, projectFromTemplate } from '@/planning/templates';
import type { Template, TemplateAnchor } from '@/types/template.types';
import { cutToLength } from '@/utils/characters';

export function TemplatesSheet({ route }: ScreenProps<'Templates'>) {
  const { newId } = useServices().device;
  const { blank, add } = useProjectActions();
  const openProject = useOpenProject();
  const dates = useDateText();
  const today = useToday();
  const [chosen, setChosen] = useState(TEMPLATES[0]);
  const [anchor, setAnchor] = useState<TemplateAnchor>({ edge: 'start', day: today });

  const typedName = cutToLength(route.params.name, TEXT_LIMITS.projectName).trimEnd();
  const build = (template: Template) =>
    projectFromTemplate(template, anchor, blank(typedName || template.name), newId);
  const [samples] = useState(() => TEMPLATES.map(build));
  const project = build(chosen);
  const { span } = summarize(project);
  const edges = [
    { value: 'start', label: 'Start date' },
    { value: 'end', label: chosen.bigDay ?? 'End date' },
  ] as const;

  function create() {
    if (add(project)) openProject(project.id);
  }

  return (
    <Sheet
      title="Templates"
      isTall
      footer={<ActionButton label="Create project" onPress={create} style={fill} />}
    >
      {TEMPLATES.map((template, index) => (
        <Fragment key={template.id}>
          <TemplateCard
            template={template}
            sample={samples[index]}
            isChosen={template === chosen}
            onPress={() => setChosen(template)}
          />
          {template === chosen && (
            <Section title="Plan from">
              <PillToggle
                label="Plan from"
                options={edges}
                value={anchor.edge}
                onChange={(edge) =>
                  setAnchor({ edge, day: dayAtEdge(project.tasks, edge, chosen.bigDay) })
                }
              />
              <DayField
                label="Date"
                value={anchor.day}
                onChange={(day) => setAnchor({ ...anchor, day })}
              />
              {span && (
                <Label kind="caption" ink="muted">{`The plan runs ${dates.span(span)}.`}</Label>
              )}
            </Section>
          )}
        </Fragment>
      ))}
    </Sheet>
  );
}

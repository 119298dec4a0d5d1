import { useEffect, useMemo, useState } from 'react';

import { LeftOut } from '@/components/import/LeftOut';
import { PlanReview } from '@/components/import/PlanReview';
import { AnsweredQuestion, OpenQuestion } from '@/components/import/QuestionChoices';
import { ReadingChoices } from '@/components/import/ReadingChoices';
import { questionsAbout } from '@/components/import/questions';
import { DayField } from '@/components/ui/DayField';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { noteSentences } from '@/formats/import/noteSentences';
import { previewPlan } from '@/formats/import/previewPlan';
import { useDateText, useToday } from '@/hooks/useDateText';
import type { ImportChoices, ParsedPlan } from '@/types/import.types';
import { afterPaint } from '@/utils/afterPaint';

interface ForeignPlanReviewProps {
  plan: ParsedPlan;
}

/** The preview of another tool's plan, with the questions that only the user can settle. */
export function ForeignPlanReview({ plan }: ForeignPlanReviewProps) {
  const dates = useDateText();
  const [choices, setChoices] = useState<ImportChoices>({ today: useToday() });
  // A long sheet takes a moment to read again, so a choice is shown before it is applied.
  const [applied, setApplied] = useState(choices);
  useEffect(() => void afterPaint().then(() => setApplied(choices)), [choices]);

  const preview = useMemo(() => previewPlan(plan, applied), [plan, applied]);
  const questions = questionsAbout(plan, preview.sheet, choices, dates);
  const openQuestion = questions.find(({ chosen }) => chosen === null);
  const answered = questions.filter(({ chosen }) => chosen !== null);
  const choose = (fields: Partial<ImportChoices>) =>
    setChoices((current) => ({ ...current, ...fields }));

  return (
    <PlanReview
      project={preview.project}
      notes={noteSentences(preview.notes)}
      problem={preview.problem}
      isUpdating={applied !== choices}
      question={openQuestion && <OpenQuestion question={openQuestion} onChoose={choose} />}
      answers={
        answered.length > 0 && (
          <Panel isFlush>
            {answered.map((question) => (
              <AnsweredQuestion key={question.label} question={question} onChoose={choose} />
            ))}
          </Panel>
        )
      }
    >
      {preview.start !== null && (
        <Section title="Rows without dates start on">
          <DayField
            label="Start date"
            value={choices.start ?? preview.start}
            onChange={(start) => choose({ start })}
          />
        </Section>
      )}
      <LeftOut
        columns={preview.sheet?.unreadColumns ?? []}
        kinds={preview.unread}
        onChange={(roles) => choose({ roles: { ...choices.roles, ...roles } })}
      />
      <ReadingChoices preview={preview} choices={choices} onChoose={choose} />
    </PlanReview>
  );
}

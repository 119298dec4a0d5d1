import type { Question } from '@/components/import/questions';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { useAsk } from '@/hooks/feedback/useAsk';
import type { ImportChoices } from '@/types/import.types';

interface QuestionProps {
  question: Question;
  onChoose(choices: Partial<ImportChoices>): void;
}

export function OpenQuestion({ question, onChoose }: QuestionProps) {
  return (
    <Section title={question.title}>
      <Panel isFlush>
        {question.options.map((option) => (
          <MenuRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            isChosen={false}
            onPress={() => onChoose(option.choices)}
          />
        ))}
      </Panel>
    </Section>
  );
}

/** Shows the answer, and asks again when it is tapped. */
export function AnsweredQuestion({ question, onChoose }: QuestionProps) {
  const ask = useAsk();
  const { label, title, options, chosen } = question;
  const answer = options.find(({ value }) => value === chosen);

  async function askAgain() {
    const picked = await ask('Choose', { title, options, chosen });
    const option = options.find(({ value }) => value === picked?.value);
    if (option && option !== answer) onChoose(option.choices);
  }

  return (
    <MenuRow
      label={label}
      detail={answer?.summary ?? answer?.label}
      leadsOn
      onPress={() => void askAgain()}
    />
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ColumnChoices } from '@/components/import/ColumnChoices';
import type { Question } from '@/components/import/questions';
import { RowChoices } from '@/components/import/RowChoices';
import { Glyph } from '@/components/ui/Glyph';
import { Line } from '@/components/ui/Line';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { SPACE } from '@/constants/theme';
import { useAsk } from '@/hooks/feedback/useAsk';
import { themedStyles } from '@/hooks/useTheme';
import type { ImportChoices, ImportPreview } from '@/types/import.types';

interface ReadingChoicesProps {
  preview: ImportPreview;
  /** Those that have an answer. */
  questions: Question[];
  choices: ImportChoices;
  onChoose(choices: Partial<ImportChoices>): void;
}

const shareText = (part: number, whole: number) => (part === whole ? 'All' : `${part} of ${whole}`);

function answerText({ options, chosen }: Question): string {
  const answer = options.find(({ value }) => value === chosen);
  return [answer?.detail, answer?.label].filter(Boolean).join(', as in ');
}

/** How the file is read, each part of which can be changed. */
export function ReadingChoices({
  preview: { sheet, rows },
  questions,
  choices,
  onChoose,
}: ReadingChoicesProps) {
  const ask = useAsk();
  const readColumns = new Set(Object.values(sheet?.roles ?? {}).filter((index) => index !== null));

  async function askAgain({ title, options, chosen }: Question) {
    const answer = await ask('Choose', { title, options, chosen });
    const option = options.find(({ value }) => value === answer?.value);
    if (option && option.value !== chosen) onChoose(option.choices);
  }

  return (
    <Section title="What is read">
      <Panel isFlush>
        {questions.map((question) => (
          <MenuRow
            key={question.label}
            label={question.label}
            detail={answerText(question)}
            leadsOn
            onPress={() => void askAgain(question)}
          />
        ))}
        {sheet && (
          <FoldedList title="Columns" detail={shareText(readColumns.size, sheet.columns.length)}>
            <ColumnChoices
              columns={sheet.columns}
              roles={sheet.roles}
              onChange={(roles) => onChoose({ roles: { ...choices.roles, ...roles } })}
            />
          </FoldedList>
        )}
        <FoldedList
          title="Rows"
          detail={shareText(rows.filter((row) => row.isIncluded).length, rows.length)}
        >
          <RowChoices
            rows={rows}
            chosen={choices.rows}
            onChange={(chosen) => onChoose({ rows: chosen })}
          />
        </FoldedList>
      </Panel>
    </Section>
  );
}

function FoldedList({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={title}
        accessibilityHint={detail}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Line gap={SPACE.inset} style={styles.summary}>
          <TitleAndDetail title={title} detail={detail} />
          <Glyph name={isOpen ? 'down' : 'forward'} ink="muted" />
        </Line>
      </Tappable>
      {isOpen && <View style={styles.list}>{children}</View>}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: { paddingHorizontal: SPACE.inset, paddingVertical: SPACE.cards },
  list: {
    paddingLeft: SPACE.inset,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
}));

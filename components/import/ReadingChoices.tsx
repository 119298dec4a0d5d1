import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ColumnChoices } from '@/components/import/ColumnChoices';
import { RowChoices } from '@/components/import/RowChoices';
import { Glyph } from '@/components/ui/Glyph';
import { Line } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Tappable } from '@/components/ui/Tappable';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { ImportChoices, ImportPreview } from '@/types/import.types';

interface ReadingChoicesProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChoose(choices: Partial<ImportChoices>): void;
}

const shareText = (part: number, whole: number) =>
  part === whole ? `All ${whole}` : `${part} of ${whole}`;

/** Which columns and rows come in. */
export function ReadingChoices({
  preview: { sheet, rows },
  choices,
  onChoose,
}: ReadingChoicesProps) {
  const readColumns = new Set(Object.values(sheet?.roles ?? {}).filter((index) => index !== null));

  return (
    <Section title="What is read">
      <Panel isFlush>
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

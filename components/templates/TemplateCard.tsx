import { View } from 'react-native';

import { PlanThumbnail } from '@/components/project/PlanThumbnail';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE } from '@/constants/theme';
import { bordered, themedStyles } from '@/hooks/useTheme';
import { summarize } from '@/planning/summary';
import type { Project } from '@/types/project.types';
import type { Template } from '@/types/template.types';
import { countText } from '@/utils/countText';

interface TemplateCardProps {
  template: Template;
  /** The project that the template makes. */
  sample: Project;
  isChosen: boolean;
  onPress(): void;
}

export function TemplateCard({ template, sample, isChosen, onPress }: TemplateCardProps) {
  const styles = useStyles();
  const { span, taskCount, miniature } = summarize(sample);
  const weeks = span ? Math.round((span.end - span.start + 1) / 7) : 0;

  return (
    <Tappable
      aria-label={template.name}
      accessibilityHint={template.description}
      aria-expanded={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <View style={[fill, styles.words]}>
        <Label kind="title">{template.name}</Label>
        <Label kind="caption" ink="muted">
          {template.description}
        </Label>
        <Label
          kind="tag"
          ink="muted"
        >{`${countText(taskCount, 'task')} · ${countText(weeks, 'week')}`}</Label>
      </View>
      <PlanThumbnail bars={miniature} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...bordered(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inset,
    padding: SPACE.inset,
  },
  chosen: { borderColor: palette.action },
  words: { gap: 2 },
}));

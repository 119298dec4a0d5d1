import { memo } from 'react';
import { View } from 'react-native';

import { PlanThumbnail } from '@/components/project/PlanThumbnail';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Meter } from '@/components/ui/Meter';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE, type Tone } from '@/constants/theme';
import { useHasFeature } from '@/hooks/tiers/useTier';
import { useAppNavigation, useOpenProject } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';
import { bordered, themedStyles, usePalette } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { describeOverdue } from '@/planning/progress/summary';
import type { ProjectSummary } from '@/types/project.types';
import { shadeFor } from '@/utils/colours';
import { countText } from '@/utils/countText';

interface ProjectCardProps {
  summary: ProjectSummary;
  isOpen: boolean;
}

export const ProjectCard = memo(function ProjectCard({ summary, isOpen }: ProjectCardProps) {
  const styles = useStyles();
  const dates = useDateText();
  const today = useToday();
  const { hasLargeText } = useWindowLayout();
  const navigation = useAppNavigation();
  const openProject = useOpenProject();
  const warnsOfLateness = useHasFeature('lateWarnings') && !summary.isArchived;
  const { id, name, span, taskCount, progress, miniature } = summary;
  const colour = shadeFor(usePalette(), summary.colour);
  const facts = span ? `${dates.span(span)} · ${countText(taskCount, 'task')}` : 'No tasks yet';
  const tags = tagsOf(summary, warnsOfLateness ? describeOverdue(summary, today) : null);
  const spoken = [
    name,
    facts,
    `${progress}% done`,
    ...tags.map(({ label }) => label.toLowerCase()),
  ];
  const openMenu = () => navigation.navigate('ProjectMenu', { projectId: id });

  return (
    <View>
      <Tappable
        aria-label={spoken.join(', ')}
        onPress={() => openProject(id)}
        onLongPress={openMenu}
        style={[styles.card, !hasLargeText && styles.sideBySide, isOpen && styles.open]}
      >
        <PlanThumbnail bars={miniature} today={today} />
        <View style={[styles.words, !hasLargeText && fill]}>
          <Label kind="title" style={styles.name}>
            {name}
          </Label>
          <Label kind="caption" ink="muted">
            {facts}
          </Label>
          <Meter percent={progress} colour={colour} />
          {tags.length > 0 && (
            <Line gap={SPACE.xs} wraps>
              {tags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </Line>
          )}
        </View>
      </Tappable>
      <View style={styles.menu}>
        <GlyphButton icon="more" label={`Actions for ${name}`} onPress={openMenu} />
      </View>
    </View>
  );
});

function tagsOf({ conflictCount, isShared }: ProjectSummary, overdue: string | null) {
  const tags: { label: string; tone: Tone }[] = [];
  if (overdue) tags.push({ label: overdue, tone: 'danger' });
  if (conflictCount > 0) {
    tags.push({ label: `${countText(conflictCount, 'edit')} to review`, tone: 'warning' });
  }
  if (isShared) tags.push({ label: 'Shared', tone: 'action' });
  return tags;
}

const useStyles = themedStyles((palette) => ({
  card: { ...bordered(palette), gap: SPACE.inset, padding: SPACE.inset },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  open: { borderColor: palette.action },
  words: { gap: SPACE.xs, paddingTop: 2, paddingRight: SPACE.xs },
  name: { marginRight: SPACE.lg },
  menu: { position: 'absolute', top: 2, right: 0 },
}));

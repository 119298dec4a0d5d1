import { memo } from 'react';
import { View } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { Line } from '@/components/ui/Line';
import { Meter } from '@/components/ui/Meter';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { CORNER, SPACE } from '@/constants/theme';
import { useAppNavigation, useOpenProject } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { bordered, themedStyles, usePalette } from '@/hooks/useTheme';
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
  const navigation = useAppNavigation();
  const openProject = useOpenProject();
  const { id, name, span, taskCount, progress, isShared } = summary;
  const colour = shadeFor(usePalette(), summary.colour);
  const facts = span ? `${dates.span(span)} · ${countText(taskCount, 'task')}` : 'No tasks yet';
  const openMenu = () => navigation.navigate('ProjectMenu', { projectId: id });

  return (
    <View>
      <Tappable
        aria-label={`${name}, ${facts}, ${progress}% done${isShared ? ', shared' : ''}`}
        onPress={() => openProject(id)}
        onLongPress={openMenu}
        style={[styles.card, isOpen && styles.open]}
      >
        <Line gap={SPACE.cards} style={styles.top}>
          <View style={[styles.stripe, { backgroundColor: colour }]} />
          <TitleAndDetail kind="title" title={name} detail={facts} />
          {isShared && <Tag label="Shared" />}
        </Line>
        <Meter percent={progress} colour={colour} />
      </Tappable>
      <View style={styles.menu}>
        <GlyphButton icon="more" label={`Actions for ${name}`} onPress={openMenu} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { ...bordered(palette), padding: SPACE.md, gap: SPACE.inset },
  open: { borderColor: palette.action },
  top: { paddingRight: SPACE.xl },
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: CORNER.pill },
  menu: { position: 'absolute', top: SPACE.inset, right: SPACE.xs },
}));

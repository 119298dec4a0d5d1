import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useActions, useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { compareWithLastSeen } from '@/planning/comparing/unseenChanges';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

interface UnseenNoticeProps {
  project: Project;
}

export function UnseenNotice({ project }: UnseenNoticeProps) {
  const navigation = useAppNavigation();
  const { loadUnseen } = useActions();
  const projectId = project.id;
  const unseen = useStore(useStores().unseen, (state) => state.byProject[projectId]);
  useEffect(() => void loadUnseen(projectId), [loadUnseen, projectId]);
  if (!unseen?.changes.length) return null;

  const { differences, hasMore } = compareWithLastSeen(project, unseen);
  if (differences.length === 0) return null;
  const count = countText(differences.length, 'change');
  return (
    <Notice
      icon="history"
      tone="action"
      title={hasMore ? `Over ${count} since you last looked` : `${count} since you last looked`}
    >
      <ActionButton
        look="text"
        label="See what"
        onPress={() => navigation.navigate('UnseenChanges', { projectId })}
      />
    </Notice>
  );
}

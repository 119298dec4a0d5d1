import { KEPT_DAYS, TEXT_LIMITS } from '@/constants/limits';
import { TASK_COLOURS } from '@/constants/taskColours';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useShowRefusal } from '@/hooks/tiers/useUpgrade';
import { useServices, useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { allowsProjects } from '@/planning/allowance';
import { copyProject } from '@/planning/creating/copyProject';
import { nameForCopy } from '@/planning/names';
import { blankProject } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { ProjectSettings } from '@/types/records.types';
import { afterPaint } from '@/utils/afterPaint';
import { deleteSharedDetail } from '@/utils/sharingQuestions';

const RESTORE_HINT = `You can restore it from Recently deleted for ${KEPT_DAYS.deletedProjects} days.`;

/** Steps through the colours in strides, so that neighbouring cards look unlike. */
const COLOUR_STRIDE = 5;

type OnAdded = (projectId: string) => void;

export function useProjectActions() {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { projects, recentlyDeleted, entitlement, sync } = useStores();
  const showRefusal = useShowRefusal();
  const ask = useAsk();
  const projectCount = () => projects.getState().summaries.length;

  function startNew() {
    if (allowsProjects(entitlement.getState().tier, projectCount() + 1)) {
      navigation.navigate('NewProject');
    } else void showRefusal({ feature: 'moreProjects' }, startNew);
  }

  function blank(name: string, settings?: Partial<ProjectSettings>): Project {
    const colour = TASK_COLOURS[(projectCount() * COLOUR_STRIDE) % TASK_COLOURS.length].light;
    return blankProject(device.newId(), device.now(), {
      name,
      colour,
      weekStart: device.weekStart,
      ...settings,
    });
  }

  /** Tells whether it was added, and shows why not. `onAdded` also runs after a purchase. */
  function add(project: Project, onAdded?: OnAdded): boolean {
    const refusal = projects.getState().add(project);
    if (refusal) void showRefusal(refusal, () => add(project, onAdded));
    else onAdded?.(project.id);
    return !refusal;
  }

  /** Adds the same plan under fresh ids. */
  async function addCopy(source: Project, onAdded?: OnAdded) {
    await afterPaint();
    const copy = copyProject(source, device.newId, device.now());
    add(copy, onAdded);
  }

  function duplicate({ settings, ...project }: Project, onAdded: OnAdded) {
    const takenNames = projects.getState().summaries.map(({ name }) => name);
    const name = nameForCopy(settings.name, takenNames, TEXT_LIMITS.projectName);
    return addCopy({ ...project, settings: { ...settings, name } }, onAdded);
  }

  async function remove(project: Project) {
    const risks = sync.getState().risksOfLeaving(project);
    const isSure = await ask('Confirm', {
      title: `Delete “${project.settings.name}”?`,
      detail: project.drive
        ? `${deleteSharedDetail(project.drive, risks)} ${RESTORE_HINT}`
        : RESTORE_HINT,
      action: 'Delete',
    });
    if (isSure) recentlyDeleted.getState().deleteProject(project.id);
  }

  return { startNew, blank, add, addCopy, duplicate, remove };
}

import { KEPT_DAYS, TEXT_LIMITS } from '@/constants/limits';
import { TASK_COLOURS } from '@/constants/taskColours';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useIfAllowed, useUpgradeThen } from '@/hooks/tiers/useUpgrade';
import { useActions, useServices } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { allowsProjects, allowsTasks } from '@/planning/allowance';
import { copyProject } from '@/planning/creating/copyProject';
import { nameForCopy } from '@/planning/names';
import { blankProject } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { ProjectSettings } from '@/types/records.types';
import { afterPaint } from '@/utils/afterPaint';
import { deleteSharedDetail } from '@/utils/sharingQuestions';

const RESTORE_HINT = `You can restore it from Recently deleted for ${KEPT_DAYS.deletedProjects} days.`;
const PREMIUM_RESTORE_HINT = `It stays in Recently deleted for ${KEPT_DAYS.deletedProjects} days, but restoring it needs Premium.`;

/** Steps through the colours in strides, so that neighbouring cards look unlike. */
const COLOUR_STRIDE = 5;

type OnAdded = (projectId: string) => void;

export function useProjectActions() {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { currentSummaries, currentTier, addProject, deleteProject, risksOfLeaving } = useActions();
  const upgradeThen = useUpgradeThen();
  const ifAllowed = useIfAllowed();
  const ask = useAsk();
  const projectCount = () => currentSummaries().length;

  function startNew() {
    const openForm = () => navigation.navigate('NewProject');
    if (allowsProjects(currentTier(), projectCount() + 1)) openForm();
    else void upgradeThen('moreProjects', openForm);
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

  /** Adds a project or shows why not. `onAdded` also runs after a purchase. */
  function add(project: Project, onAdded: OnAdded) {
    void ifAllowed(() => addProject(project)).then((wasAdded) => {
      if (wasAdded) onAdded(project.id);
    });
  }

  /** Adds the same plan under fresh ids. */
  async function addCopy(source: Project, onAdded: OnAdded) {
    await afterPaint();
    const copy = copyProject(source, device.newId, device.now());
    add(copy, onAdded);
  }

  function duplicate({ settings, ...project }: Project, onAdded: OnAdded) {
    const takenNames = currentSummaries().map(({ name }) => name);
    const name = nameForCopy(settings.name, takenNames, TEXT_LIMITS.projectName);
    return addCopy({ ...project, settings: { ...settings, name } }, onAdded);
  }

  async function remove(project: Project) {
    const risks = risksOfLeaving(project);
    const tier = currentTier();
    const fitsTier =
      allowsProjects(tier, projectCount()) && allowsTasks(tier, project.tasks.length);
    const hint = fitsTier ? RESTORE_HINT : PREMIUM_RESTORE_HINT;
    const isSure = await ask('Confirm', {
      title: `Delete “${project.settings.name}”?`,
      detail: project.drive ? `${deleteSharedDetail(project.drive, risks)} ${hint}` : hint,
      action: 'Delete',
    });
    if (isSure) deleteProject(project.id);
  }

  return { startNew, blank, add, addCopy, duplicate, remove };
}

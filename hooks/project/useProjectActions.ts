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
  const takenNames = () => currentSummaries().map(({ name }) => name);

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

  function asCopy({ settings, ...project }: Project): Project {
    const name = nameForCopy(settings.name, takenNames(), TEXT_LIMITS.projectName);
    return { ...project, settings: { ...settings, name } };
  }

  /** Adds the same plan under fresh ids. It is called a copy if its name is in use. */
  async function addCopy(source: Project, onAdded: OnAdded) {
    await afterPaint();
    const named = takenNames().includes(source.settings.name) ? asCopy(source) : source;
    add(copyProject(named, device.newId, device.now()), onAdded);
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

  return { startNew, blank, add, addCopy, remove };
}

import { ActionButton } from '@/components/ui/ActionButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { countText } from '@/utils/countText';

const MOST_WITHOUT_SHORTCUT = 3;

interface ProjectChoice {
  id: string;
  name: string;
  taskCount: number;
  imageCount: number;
  isArchived: boolean;
  /** Whether a project in a backup is on this device already. */
  isHere?: boolean;
}

interface ProjectChoicesProps {
  choices: ProjectChoice[];
  untickedIds: string[];
  onChange(untickedIds: string[]): void;
}

function detailOf({ taskCount, imageCount, isArchived, isHere }: ProjectChoice): string {
  const facts = [
    countText(taskCount, 'task'),
    imageCount > 0 && countText(imageCount, 'image'),
    isHere ? 'Already on this device' : isArchived && 'Archived',
  ];
  return facts.filter(Boolean).join(' · ');
}

/** The projects that go into a backup, or come out of one. */
export function ProjectChoices({ choices, untickedIds, onChange }: ProjectChoicesProps) {
  const areAllTicked = untickedIds.length === 0;
  const toggle = (id: string) =>
    onChange(
      untickedIds.includes(id) ? untickedIds.filter((other) => other !== id) : [...untickedIds, id],
    );

  return (
    <Panel isFlush>
      {choices.map((choice) => (
        <MenuRow
          key={choice.id}
          role="checkbox"
          label={choice.name}
          detail={detailOf(choice)}
          isChosen={!untickedIds.includes(choice.id)}
          onPress={() => toggle(choice.id)}
        />
      ))}
      {choices.length > MOST_WITHOUT_SHORTCUT && (
        <ActionButton
          look="text"
          label={areAllTicked ? 'Untick all' : 'Tick all'}
          onPress={() => onChange(areAllTicked ? choices.map(({ id }) => id) : [])}
        />
      )}
    </Panel>
  );
}

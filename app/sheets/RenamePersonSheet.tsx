import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useKnownPeople } from '@/hooks/people/usePeople';
import { useRenamePerson } from '@/hooks/people/useRenamePerson';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { nameProblem } from '@/planning/names';
import { isSamePerson, tidyName } from '@/planning/people/names';

export function RenamePersonSheet({ route }: ScreenProps<'RenamePerson'>) {
  const { person } = route.params;
  const rename = useRenamePerson();
  const [typed, setTyped] = useState(person);
  const name = tidyName(typed);
  const leave = useDiscardGuard(name !== person);
  const problem = nameProblem(name, TEXT_LIMITS.personName);
  const namesake = useKnownPeople().find(
    (known) => isSamePerson(known, name) && !isSamePerson(known, person),
  );

  function save() {
    if (problem) return;
    if (name !== person) rename(person, namesake ?? name);
    leave();
  }

  return (
    <Sheet
      title="Rename person"
      footer={<ActionButton label={namesake ? 'Merge' : 'Save'} onPress={save} style={fill} />}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed}
        error={problem}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Label kind="caption" ink={namesake ? 'warning' : 'muted'} aria-live="polite">
        {namesake
          ? `${namesake} already has tasks. The two will become one person.`
          : 'The name changes in every project.'}
      </Label>
    </Sheet>
  );
}

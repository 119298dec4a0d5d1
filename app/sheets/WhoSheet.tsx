import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListSheet } from '@/components/layout/ListSheet';
import { Avatar } from '@/components/people/Avatar';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { CheckMark } from '@/components/ui/CheckMark';
import { fill } from '@/components/ui/Line';
import { MenuRow } from '@/components/ui/MenuRow';
import { Tappable } from '@/components/ui/Tappable';
import { TextField } from '@/components/ui/TextField';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { TEXT_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useAnswer } from '@/hooks/feedback/useAsk';
import { useDiscardGuard } from '@/hooks/feedback/useDiscardGuard';
import { useKnownPeople } from '@/hooks/people/usePeople';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { withPeopleChange } from '@/planning/edits/people';
import { lengthProblem } from '@/planning/names';
import {
  distinctPeople,
  includesPerson,
  isSamePerson,
  spelledAsKnown,
  tidyName,
} from '@/planning/people/names';
import type { PeopleChange } from '@/types/people.types';
import { foldText, matcherFor } from '@/utils/searchText';

/** Picks the people of one task or of several, from the names in use or by typing a new one. */
export function WhoSheet({ route }: ScreenProps<'Who'>) {
  const { onAll, onSome } = route.params;
  const answer = useAnswer<'Who'>();
  const known = useKnownPeople();
  const [change, setChange] = useState<PeopleChange>({ added: [], removed: [] });
  const [newNames, setNewNames] = useState(() =>
    onAll.filter((name) => !includesPerson(known, name)),
  );
  const [query, setQuery] = useState('');
  const typed = tidyName(query);
  const problem = lengthProblem(typed, TEXT_LIMITS.personName);
  const leave = useDiscardGuard(typed !== '' || change.added.length + change.removed.length > 0);

  const everyone = distinctPeople([...newNames, ...known]);
  const chosen = withPeopleChange(onAll, change);
  const stillOnSome = withPeopleChange(onSome, change);
  const matches = matcherFor(typed);
  const found = everyone.filter((name) => matches(foldText(name)));
  const isNew = typed !== '' && !problem && !includesPerson(everyone, typed);

  function changeWith(name: string, isOn: boolean): PeopleChange {
    const others = (names: string[]) => names.filter((other) => !isSamePerson(other, name));
    const isAdded = isOn && !includesPerson(onAll, name);
    const isRemoved = !isOn && includesPerson([...onAll, ...onSome], name);
    return {
      added: [...others(change.added), ...(isAdded ? spelledAsKnown([name], everyone) : [])],
      removed: [...others(change.removed), ...(isRemoved ? [name] : [])],
    };
  }

  function set(name: string, isOn: boolean) {
    if (!includesPerson(everyone, name)) setNewNames([name, ...newNames]);
    setChange(changeWith(name, isOn));
    setQuery('');
  }

  // A name that is still in the field counts, as it would in any form.
  function finish() {
    if (!problem) leave(() => answer(typed ? changeWith(typed, true) : change));
  }

  function renderName(name: string) {
    if (isNew && name === typed) {
      return <MenuRow icon="add" label={`Add “${name}”`} onPress={() => set(name, true)} />;
    }
    const isOn = includesPerson(chosen, name);
    const isOnSome = !isOn && includesPerson(stillOnSome, name);
    return (
      <Tappable
        role="checkbox"
        aria-label={name}
        aria-checked={isOnSome ? 'mixed' : isOn}
        onPress={() => set(name, !isOn)}
        style={styles.row}
      >
        <Avatar name={name} size="large" />
        <TitleAndDetail title={name} detail={isOnSome ? 'On some of these tasks' : undefined} />
        <CheckMark isChecked={isOn} tone="action" />
      </Tappable>
    );
  }

  return (
    <ListSheet
      title="Who"
      items={isNew ? [...found, typed] : found}
      keyOf={(name) => name}
      renderItem={renderName}
      whenEmpty={
        <BlankSlate
          icon="people"
          title="Who does it?"
          detail="Type a name or a trade. They need no account."
        />
      }
      footer={<ActionButton label="Done" onPress={finish} style={fill} />}
    >
      <TextField
        label="Name or trade"
        placeholder="Name or trade"
        autoFocus={everyone.length === 0}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={query}
        error={problem}
        onChangeText={setQuery}
        onSubmitEditing={finish}
      />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.inset, padding: SPACE.inset },
});

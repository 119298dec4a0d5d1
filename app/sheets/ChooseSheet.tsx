import { useState } from 'react';

import { ListSheet } from '@/components/layout/ListSheet';
import { Sheet } from '@/components/layout/Sheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { NoMatches, SearchField } from '@/components/ui/SearchField';
import type { Answers } from '@/constants/routes';
import { useAnswer } from '@/hooks/feedback/useAsk';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { foldText, matcherFor } from '@/utils/searchText';

const MOST_WITHOUT_SEARCH = 10;

type Option = Answers['Choose'];

/** Those with the query as a whole word come first, so that "UK" is not led by Ukraine. */
function matchingOptions(options: Option[], query: string): Option[] {
  const matches = matcherFor(query);
  const word = foldText(query.trim());
  const textOf = ({ label, aliases = '' }: Option) => foldText(`${label} ${aliases}`);
  const found = options.filter((option) => matches(textOf(option)));
  const best = found.filter((option) =>
    textOf(option)
      .split(/[\s,]+/)
      .includes(word),
  );
  return [...new Set([...best, ...found])];
}

export function ChooseSheet({ route }: ScreenProps<'Choose'>) {
  const { title, options, chosen } = route.params;
  const answer = useAnswer<'Choose'>();
  const [query, setQuery] = useState('');

  const rowFor = (option: Option) => (
    <MenuRow
      key={option.value}
      label={option.label}
      detail={option.detail}
      isChosen={option.value === chosen}
      onPress={() => answer(option)}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={title}>
        <Panel isFlush>{options.map(rowFor)}</Panel>
      </Sheet>
    );
  }
  return (
    <ListSheet
      title={title}
      items={matchingOptions(options, query)}
      keyOf={({ value }) => String(value)}
      renderItem={rowFor}
      whenEmpty={<NoMatches />}
    >
      <SearchField label="Search" value={query} onChange={setQuery} />
    </ListSheet>
  );
}

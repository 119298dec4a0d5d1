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

export function ChooseSheet({ route }: ScreenProps<'Choose'>) {
  const { title, options, chosen } = route.params;
  const answer = useAnswer<'Choose'>();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);

  const rowFor = (option: Answers['Choose']) => (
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
      items={options.filter(({ label, aliases = '' }) => matches(foldText(`${label} ${aliases}`)))}
      keyOf={({ value }) => String(value)}
      renderItem={rowFor}
      whenEmpty={<NoMatches />}
    >
      <SearchField label="Search" value={query} onChange={setQuery} />
    </ListSheet>
  );
}

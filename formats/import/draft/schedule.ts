import { BROKEN_BY_DATES, dependenciesOf, faultOf } from '@/formats/import/draft/links';
import { networkOf } from '@/formats/import/draft/network';
import type { Outline } from '@/formats/import/draft/outline';
import { placeRows } from '@/formats/import/draft/placing';
import { noteOn } from '@/formats/import/draft/rows';
import { quoted } from '@/formats/import/text';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import type { Draft, DraftLink, ImportChoices } from '@/types/import.types';

/** Settles dates against links: the dates win, unless the user has chosen to move tasks. */
export function scheduleDraft(draft: Draft, outline: Outline, choices: ImportChoices) {
  const calendar = calendarWithDaysOff(draft.week, []);
  const network = networkOf(outline, draft.links);
  function attempt(movesTasks: boolean) {
    const placement = placeRows(outline, network, calendar, { ...choices, movesTasks });
    const faults = draft.links.map((link) =>
      faultOf(link, network.looping, placement.spans, calendar),
    );
    return { ...placement, faults };
  }

  const asWritten = attempt(false);
  const { spans, usesStart, notes, faults } = choices.movesTasks ? attempt(true) : asWritten;
  const kept: DraftLink[] = [];
  draft.links.forEach((link, place) => {
    const fault = faults[place];
    if (fault === null) kept.push(link);
    else {
      notes.push(
        noteOn(link.to, 'leftOut', `loses its link from ${quoted(link.from.name)}: ${fault}`),
      );
    }
  });
  for (const { row, reference } of draft.strayLinks) {
    notes.push(
      noteOn(row, 'leftOut', `loses its link with ${quoted(reference)}: there is no such task`),
    );
  }

  return {
    spans,
    usesStart,
    notes,
    dependencies: dependenciesOf(kept, outline, spans, notes),
    linksLeftOut: draft.links.length - kept.length + draft.strayLinks.length,
    linksKeptByMoving: asWritten.faults.filter((fault) => fault === BROKEN_BY_DATES).length,
  };
}

import * as fc from 'fast-check';

import { downstreamIds } from '@/planning/dependencies/graph';
import { hasLoop, dependenciesClosingLoops } from '@/planning/dependencies/loops';
import { aLink } from '@/test/support/builders';
import { SEEDED } from '@/test/support/schedules';

const anyLinks = fc.array(
  fc.tuple(fc.nat(7), fc.nat(7)).map(([from, to]) => aLink(`${from}`, `${to}`)),
  { maxLength: 25, size: 'max' },
);

test('no loop is left once the closing links are out', () => {
  fc.assert(
    fc.property(anyLinks, (links) => {
      const closing = dependenciesClosingLoops(links);
      expect(hasLoop(links.filter((link) => !closing.has(link)))).toBe(false);
    }),
    SEEDED,
  );
});

test('a link is left out only if it closes a loop of earlier links', () => {
  fc.assert(
    fc.property(anyLinks, (links) => {
      for (const link of dependenciesClosingLoops(links)) {
        expect(downstreamIds(links.slice(0, links.indexOf(link)), link.toTaskId)).toContain(
          link.fromTaskId,
        );
      }
    }),
    SEEDED,
  );
});

import * as fc from 'fast-check';

import { downstreamIds } from '@/planning/dependencies/graph';
import { hasLoop, dependenciesClosingLoops } from '@/planning/dependencies/loops';
import { aLink } from '@/test/support/builders';
import { SEEDED } from '@/test/support/schedules';

const anyDependencies = fc.array(
  fc.tuple(fc.nat(7), fc.nat(7)).map(([from, to]) => aLink(`${from}`, `${to}`)),
  { maxLength: 25, size: 'max' },
);

test('no loop is left once the closing dependencies are out', () => {
  fc.assert(
    fc.property(anyDependencies, (dependencies) => {
      const closing = dependenciesClosingLoops(dependencies);
      expect(hasLoop(dependencies.filter((dependency) => !closing.has(dependency)))).toBe(false);
    }),
    SEEDED,
  );
});

test('a dependency is left out only if it closes a loop of earlier dependencies', () => {
  fc.assert(
    fc.property(anyDependencies, (dependencies) => {
      for (const dependency of dependenciesClosingLoops(dependencies)) {
        expect(
          downstreamIds(
            dependencies.slice(0, dependencies.indexOf(dependency)),
            dependency.toTaskId,
          ),
        ).toContain(dependency.fromTaskId);
      }
    }),
    SEEDED,
  );
});

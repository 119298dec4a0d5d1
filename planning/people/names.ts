import type { Task } from '@/types/records.types';
import { memoize } from '@/utils/memoize';
import { foldText } from '@/utils/searchText';

/** A name as it is stored: without stray spaces. */
export function tidyName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** A cache, since `normalize` is slow on Android and a few names recur on thousands of tasks. */
const keysByName = new Map<string, string>();

/** The same for every way of writing one name. Accents count: René and Rene may be two people. */
export function personKey(name: string): string {
  let key = keysByName.get(name);
  if (key === undefined) {
    // Upper case first, so that "Strauß" matches "STRAUSS". Turkish İ lowers to an i and a separate
    // dot, which is dropped so that "İpek" matches "ipek".
    key = tidyName(name).normalize('NFKC').toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
    keysByName.set(name, key);
  }
  return key;
}

export function isSamePerson(a: string, b: string): boolean {
  return a === b || personKey(a) === personKey(b);
}

export function includesPerson(names: readonly string[], person: string): boolean {
  return names.some((name) => isSamePerson(name, person));
}

/** Each person once, as first written. */
export function distinctPeople(names: Iterable<string>): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) {
    const key = personKey(name);
    if (key !== '' && !byKey.has(key)) byKey.set(key, tidyName(name));
  }
  return [...byKey.values()];
}

/** Typed names, each once, and spelt as before where the person is already known. */
export function spelledAsKnown(typed: readonly string[], known: readonly string[]): string[] {
  return distinctPeople(typed.map((name) => known.find((old) => isSamePerson(old, name)) ?? name));
}

export function alphabetical(names: readonly string[]): string[] {
  return names
    .map((name) => ({ name, folded: foldText(name) }))
    .sort((a, b) => Number(a.folded > b.folded) - Number(a.folded < b.folded))
    .map(({ name }) => name);
}

/** Everyone on some tasks, in alphabetical order. */
export const peopleOn = memoize((tasks: readonly Task[]): string[] =>
  alphabetical(distinctPeople(new Set(tasks.flatMap(({ people }) => people)))),
);

const tasksByPerson = memoize((tasks: readonly Task[]) => {
  const byKey = new Map<string, Task[]>();
  for (const task of tasks) {
    for (const name of task.people) {
      const key = personKey(name);
      const theirs = byKey.get(key);
      if (!theirs) byKey.set(key, [task]);
      // An imported task may name one person twice.
      else if (theirs.at(-1) !== task) theirs.push(task);
    }
  }
  return byKey;
});

/** One person's tasks, in the order given. No person means everyone's. */
export function tasksOf(person: string | undefined, tasks: Task[]): Task[] {
  return person === undefined ? tasks : (tasksByPerson(tasks).get(personKey(person)) ?? []);
}

const collator = new Intl.Collator('es', {numeric: true});

/** Numbers compare by value, so stand 2 precedes stand 10. */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

export function sortByName<Named extends {name: string}>(
  items: readonly Named[],
): Named[] {
  return [...items].sort((first, second) =>
    compareNames(first.name, second.name),
  );
}

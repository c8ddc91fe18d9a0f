import type {MessageDescriptor} from 'react-intl';

/** Turns ICU strings into descriptors whose ids start with `namespace`. */
export function createMessages<Key extends string>(
  namespace: string,
  texts: Record<Key, string>,
): Record<Key, MessageDescriptor> {
  const entries = Object.entries<string>(texts).map(([key, defaultMessage]) => [
    key,
    {id: `${namespace}.${key}`, defaultMessage},
  ]);
  return Object.fromEntries(entries);
}

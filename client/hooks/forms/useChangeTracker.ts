import { useState } from 'react';

/**
 * Returns a function that picks the fields that differ from `initialFields`. A field that was
 * picked once stays picked, because a request whose response was lost may have stored it.
 */
export function useChangeTracker<Fields extends object>(
  initialFields: Partial<Fields>,
): (fields: Fields) => Partial<Fields> {
  const [baseline] = useState(initialFields);
  const [changedNames] = useState(() => new Set<keyof Fields>());

  return (fields) => {
    const changes: Partial<Fields> = {};
    for (const name in fields) {
      if (fields[name] !== baseline[name]) changedNames.add(name);
      if (changedNames.has(name)) changes[name] = fields[name];
    }
    return changes;
  };
}

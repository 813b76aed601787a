import { saveLocalValue } from '../../data/commands/saveLocalValue';
import { useLocalValue, useRepository } from '../../data/hooks';
import type { LocalValues } from '../../data/storage/localValues';
import type { StorageError } from '../../data/storage/storageError';

/** Returns a preference and the function that saves it. `onSaved` gets `null` after a success. */
export function usePreference<Key extends 'units' | 'appearance'>(
  key: Key,
  onSaved: (error: StorageError | null) => void,
) {
  const repository = useRepository();

  async function savePreference(value: LocalValues[Key]): Promise<void> {
    const result = await saveLocalValue(repository, key, value);
    onSaved(result.ok ? null : result.error);
  }

  return [useLocalValue(key), savePreference] as const;
}

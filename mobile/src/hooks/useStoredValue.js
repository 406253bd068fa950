import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesProvider';

/** Like `useState`, for a text preference kept on the device. It is undefined while loading, and null if unset. */
export function useStoredValue(key) {
  const { keyValueStorage } = useServices().adapters;
  const [value, setValue] = useState(undefined);

  useEffect(() => {
    keyValueStorage.getItem(key).then(setValue, () => setValue(null));
  }, [key, keyValueStorage]);

  const storeValue = useCallback(
    (newValue) => {
      setValue(newValue);
      return keyValueStorage.setItem(key, newValue);
    },
    [key, keyValueStorage],
  );
  return [value, storeValue];
}

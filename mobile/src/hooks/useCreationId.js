import { useState } from 'react';
import { useServices } from '../context/ServicesProvider';

/** Returns the id for the resource that a form creates. A retry sends the same id, and creates no duplicate. */
export function useCreationId() {
  const { adapters } = useServices();
  const [id] = useState(() => adapters.createId());
  return id;
}

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/** Returns the result of `createServices`. */
export function useServices() {
  return useContext(ServicesContext);
}

export default function ServicesProvider({ services, children }) {
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider
        client={services.queryClient}
        persistOptions={services.persistOptions}
      >
        {children}
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}

import QueryStatus, { getVisibleData } from './QueryStatus';

/** Renders `children(data)` for a query, with its loading and error states. */
export default function QueryContent({ query, children }) {
  const data = getVisibleData(query);
  return (
    <>
      <QueryStatus query={query} />
      {data !== undefined && children(data)}
    </>
  );
}

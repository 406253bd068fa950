import { useState } from 'react';
import UnderlineTabs from '../../../../components/controls/UnderlineTabs';
import EmptyState from '../../../../components/feedback/EmptyState';
import QueryList from '../../../../components/lists/QueryList';
import { useDeliveries, useEventLog } from '../../../../hooks/useManifestDetail';
import AlertRow from './AlertRow';
import DeliveryRow from './DeliveryRow';
import { listDeliveryRows, listEventRows, listStopRows } from './detailRows';
import EventRow from './EventRow';
import StopRow from './StopRow';
import UnlinkedRidersBanner from './UnlinkedRidersBanner';

const TABS = [
  {
    value: 'stops',
    label: 'Stops',
    listRows: listStopRows,
    emptyState: { icon: 'location-outline', title: 'This manifest has no stops' },
  },
  {
    value: 'events',
    label: 'Event log',
    listRows: listEventRows,
    emptyState: {
      icon: 'time-outline',
      title: 'Nothing recorded yet',
      message: 'Each step appears here with its time and who recorded it.',
    },
  },
  {
    value: 'deliveries',
    label: 'Alerts sent',
    listRows: (page) => listDeliveryRows(page.items),
    emptyState: {
      icon: 'notifications-outline',
      title: 'No alerts sent yet',
      message: 'Each alert appears here with who received and read it.',
    },
  },
];

const ROW_COMPONENTS = { stop: StopRow, event: EventRow, alert: AlertRow, delivery: DeliveryRow };

/** The stops, the event log and the alerts share one list, so that `header` keeps its scroll position. */
export default function DetailList({ manifest, manifestQuery, header, onSelectStops }) {
  const [tabName, setTabName] = useState('stops');
  const queries = {
    stops: manifestQuery,
    events: useEventLog(manifest.id, { enabled: tabName === 'events' }),
    deliveries: useDeliveries(manifest.id, { enabled: tabName === 'deliveries' }),
  };
  const query = queries[tabName];
  const { listRows, emptyState } = TABS.find((tab) => tab.value === tabName);
  const unlinkedRiders = query.data?.unlinkedRiders ?? [];

  function renderRow(row) {
    const RowComponent = ROW_COMPONENTS[row.type];
    return <RowComponent row={row} manifest={manifest} onSelectStops={onSelectStops} />;
  }

  return (
    <QueryList
      query={query}
      items={query.data && listRows(query.data)}
      gap="none"
      getItemType={(row) => row.type}
      renderRow={renderRow}
      emptyState={<EmptyState tone="neutral" {...emptyState} />}
      header={
        <>
          {header}
          <UnderlineTabs options={TABS} value={tabName} onChange={setTabName} />
          {unlinkedRiders.length > 0 && <UnlinkedRidersBanner riders={unlinkedRiders} />}
        </>
      }
    />
  );
}

import { addDays, LIMITS } from '@ridebell/domain';
import { useState } from 'react';
import IconLine from '../../../components/display/IconLine';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import DateRangeFields from '../../../components/forms/DateRangeFields';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useOrganization } from '../../../context/SessionProvider';
import { useToday } from '../../../hooks/useClock';
import ExportCard from './ExportCard';

const DEFAULT_RANGE_DAYS = 30;

export default function ExportScreen() {
  const { timeZone } = useOrganization();
  const today = useToday(timeZone);
  const [range, setRange] = useState({
    startDate: addDays(today, 1 - DEFAULT_RANGE_DAYS),
    endDate: today,
  });

  return (
    <Screen title="Export">
      <ScrollContent>
        <ExportCard
          exportName="riders"
          fileName={`riders-${today}.csv`}
          icon="people"
          title="Riders"
          subtitle="Edit the file and import it to change many riders at once."
          buttonLabel="Share riders"
        />
        <ExportCard
          exportName="trip-log"
          fileName={`trip-log-${range.startDate}-to-${range.endDate}.csv`}
          params={range}
          icon="time"
          title="Trip log"
          subtitle="Every stop, with its scheduled time and the times that the driver recorded."
          buttonLabel="Share trip log"
        >
          <DateRangeFields
            isStacked
            range={range}
            maxDateCount={LIMITS.scheduleDays}
            onChange={setRange}
          />
          <TimeZoneNotice timeZone={timeZone} />
        </ExportCard>
        <IconLine
          icon="lock-closed"
          text="Both are CSV files with riders' names and addresses. Share them only with people who may see those."
        />
      </ScrollContent>
    </Screen>
  );
}

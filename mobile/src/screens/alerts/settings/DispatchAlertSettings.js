import { DISPATCH_MUTABLE_KINDS } from '@ridebell/domain';
import IconLine from '../../../components/display/IconLine';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Section from '../../../components/layout/Section';
import KindSwitches from './KindSwitches';

export default function DispatchAlertSettings({ settings, isAdmin, onChange }) {
  return (
    <Section title="Dispatch notifications">
      <Card>
        <Column gap="tinyGap">
          <KindSwitches
            kinds={DISPATCH_MUTABLE_KINDS.filter((kind) => isAdmin || kind !== 'link_requested')}
            mutedKinds={settings.dispatchMutedKinds}
            onChange={(dispatchMutedKinds) => onChange({ dispatchMutedKinds })}
          />
        </Column>
      </Card>
      <IconLine
        icon="lock-closed-outline"
        text="Overdue starts, riders still on board, cancelled manifests and rejected events always notify you."
      />
    </Section>
  );
}

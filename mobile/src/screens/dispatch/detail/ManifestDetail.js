import { formatManifestName, isUnstartedManifest } from '@ridebell/domain';
import { useState } from 'react';
import IconButton from '../../../components/controls/IconButton';
import Screen from '../../../components/layout/Screen';
import { useOrganization } from '../../../context/SessionProvider';
import DetailSheet from './actions/DetailSheet';
import { useDetailCommands } from './actions/useDetailCommands';
import DetailList from './lists/DetailList';
import Overview from './overview/Overview';

export default function ManifestDetail({ manifest, query }) {
  const organization = useOrganization();
  const [sheet, setSheet] = useState(null);
  const commands = useDetailCommands(manifest, setSheet);

  const actions = (
    <>
      {isUnstartedManifest(manifest) && (
        <IconButton icon="create-outline" label="Edit" onPress={commands.editManifest} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => commands.openSheet('menu')}
      />
    </>
  );
  return (
    <Screen title={formatManifestName(manifest, organization)} actions={actions}>
      <DetailList
        manifest={manifest}
        manifestQuery={query}
        header={<Overview manifest={manifest} commands={commands} />}
        onSelectStops={commands.selectStops}
      />
      {sheet && (
        <DetailSheet
          {...sheet}
          manifest={manifest}
          commands={commands}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

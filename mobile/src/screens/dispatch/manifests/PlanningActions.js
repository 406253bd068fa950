import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../../components/controls/IconButton';
import ActionSheet from '../../../components/sheets/ActionSheet';

/** The header buttons of the Manifests tab. */
export default function PlanningActions({ date }) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions = [
    {
      label: 'Closure dates',
      description: 'Holidays and snow days',
      icon: 'snow',
      onPress: () => navigation.navigate('Closures', { date }),
    },
    {
      label: 'Substitute a driver',
      description: 'On all of their trips for a day or longer',
      icon: 'person',
      onPress: () => navigation.navigate('Substitution', { resourceType: 'driver', date }),
    },
    {
      label: 'Substitute a vehicle',
      description: 'While it is off the road',
      icon: 'bus',
      onPress: () => navigation.navigate('Substitution', { resourceType: 'vehicle', date }),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Closures and substitutes"
        onPress={() => setIsMenuOpen(true)}
      />
      <IconButton
        icon="repeat"
        label="Schedules"
        onPress={() => navigation.navigate('Schedules')}
      />
      <IconButton
        icon="add"
        label="New manifest"
        onPress={() => navigation.navigate('ManifestEditor', { date })}
      />
      {isMenuOpen && (
        <ActionSheet
          title="Change of plan"
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

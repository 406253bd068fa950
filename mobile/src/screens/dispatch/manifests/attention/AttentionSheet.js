import { useNavigation } from '@react-navigation/native';
import ShortcutCard from '../../../../components/display/ShortcutCard';
import ItemList from '../../../../components/lists/ItemList';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { describeAttentionItem } from './attentionText';

export default function AttentionSheet({ items, onClose }) {
  const navigation = useNavigation();
  const organization = useOrganization();

  function openRoute(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  function renderItem(item) {
    const { routeName, params, ...cardProps } = describeAttentionItem(item, organization);
    return <ShortcutCard {...cardProps} onPress={() => openRoute(routeName, params)} />;
  }

  return (
    <ModalSheet title="Needs attention" subtitle="From today onward" onClose={onClose}>
      <ItemList items={items} renderRow={renderItem} />
    </ModalSheet>
  );
}

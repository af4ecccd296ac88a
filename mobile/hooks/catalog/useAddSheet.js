import { useNavigation, useRoute } from '@react-navigation/native';

import { useMe } from '../data';
import { useDisclosure } from '../ui';

/** A sheet that a link can also open for the owner, as in `/plans?add=zone`. */
export function useAddSheet(kind) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { role } = useMe();
  const sheet = useDisclosure();
  const isLinked = role === 'owner' && params?.add === kind;

  return {
    visible: sheet.visible || isLinked,
    open: sheet.open,

    close() {
      sheet.close();

      if (isLinked) navigation.setParams({ add: undefined });
    },
  };
}

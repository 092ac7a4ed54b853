import { useNavigation } from '@react-navigation/native';

import { ListRow } from './ListRow';

/** A ListRow that opens `route` with `params`. */
export function LinkRow({ route, params, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow control="chevron" onPress={() => navigation.navigate(route, params)} {...props} />
  );
}

import { useNavigation } from '@react-navigation/native';

import { PassCard, ScreenList } from '../../components';

/** A virtualised list of pass cards, each of which opens its details. */
export function PassList({ passes, ...props }) {
  const navigation = useNavigation();
  const openPass = (pass) => navigation.navigate('PassDetail', { passId: pass.id });

  return (
    <ScreenList
      data={passes}
      keyExtractor={(pass) => pass.id}
      renderItem={({ item }) => <PassCard pass={item} onPress={openPass} />}
      initialNumToRender={6}
      {...props}
    />
  );
}

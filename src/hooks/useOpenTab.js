import { useNavigation } from '@react-navigation/native';

/** Returns `openTab(name, params)`, which closes every screen above the tabs and selects one. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (name, params) => navigation.popTo('Tabs', { screen: name, params });
}

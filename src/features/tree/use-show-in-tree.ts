import { useNavigation } from '@react-navigation/native';

import type { TreeParams } from './tree-params';

/** Returns a function that closes the screens above the tabs and applies `params` to the tree. */
export function useShowInTree(): (params: TreeParams) => void {
  const navigation = useNavigation();
  return (params) => navigation.navigate('Tabs', { screen: 'Tree', params }, { pop: true });
}

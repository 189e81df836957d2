import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Pro screen, or goes back to it from a feature's preview. */
export function useOpenPro(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Pro', undefined, { pop: true });
}

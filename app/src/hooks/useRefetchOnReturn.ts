import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab stays mounted, so its query would otherwise never notice that the user came back. */
export function useRefetchOnReturn(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
): void {
  const navigation = useNavigation();
  useEffect(() => {
    let left = !navigation.isFocused();
    const subscriptions = [
      navigation.addListener('blur', () => (left = true)),
      navigation.addListener('focus', () => left && void refetch({ cancelRefetch: false })),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, refetch]);
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A tab stays mounted, so its query would otherwise never notice that the user came back. */
export function useRefetchOnReturn(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}

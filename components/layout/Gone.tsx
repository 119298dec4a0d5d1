import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Stands in a route whose subject has been deleted, here or on another device, and closes it. */
export function Gone() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && navigation.canGoBack()) navigation.goBack();
  }, [isFocused, navigation]);
  return null;
}

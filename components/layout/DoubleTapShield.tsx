import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Covers a route for a moment each time that it comes to the top. The second half of a double tap
 * would otherwise press whatever has just appeared under the finger, such as "Delete" or "Buy".
 */
export function DoubleTapShield() {
  return useIsFocused() ? <BriefShield /> : null;
}

function BriefShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

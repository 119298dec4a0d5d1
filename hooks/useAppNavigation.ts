import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Routes } from '@/constants/routes';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

/** Closes this route if it is on top, so that a double tap or a late reply closes nothing else. */
export function useClose(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** Makes the press handler of a menu row: it closes the menu, then acts. */
export function useCloseThen(): (action: () => unknown) => () => void {
  const close = useClose();
  return (action) => () => {
    close();
    action();
  };
}

/** Closes any sheets and shows a project: beside the list with two panes, and otherwise over it. */
export function useOpenProject(): (projectId: string) => void {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useWindowLayout();
  return (projectId) => {
    const params = { projectId };
    const list = { key: navigation.getState().routes[0].key, name: 'Projects' } as const;
    const routes = hasTwoPanes
      ? [{ ...list, params }]
      : [list, { name: 'Project', params } as const];
    // This sheet has done its work, even if a form under it refuses to be closed.
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    navigation.reset({ index: routes.length - 1, routes });
  };
}

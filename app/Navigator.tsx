import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ImageViewerScreen } from '@/app/screens/ImageViewerScreen';
import { PeopleScreen } from '@/app/screens/PeopleScreen';
import { ProjectScreen } from '@/app/screens/ProjectScreen';
import { ProjectsScreen } from '@/app/screens/ProjectsScreen';
import { TodayScreen } from '@/app/screens/TodayScreen';
import { ArchivedSheet } from '@/app/sheets/ArchivedSheet';
import { BackupSheet } from '@/app/sheets/BackupSheet';
import { CalendarChangeSheet } from '@/app/sheets/CalendarChangeSheet';
import { CatchUpSheet } from '@/app/sheets/CatchUpSheet';
import { ChooseColourSheet } from '@/app/sheets/ChooseColourSheet';
import { ChooseSheet } from '@/app/sheets/ChooseSheet';
import { ConfirmSheet } from '@/app/sheets/ConfirmSheet';
import { ConflictsSheet } from '@/app/sheets/ConflictsSheet';
import { DeletePhaseSheet } from '@/app/sheets/DeletePhaseSheet';
import { DriveSheet } from '@/app/sheets/DriveSheet';
import { DuplicateProjectSheet } from '@/app/sheets/DuplicateProjectSheet';
import { EarlierVersionSheet } from '@/app/sheets/EarlierVersionSheet';
import { EarlierVersionsSheet } from '@/app/sheets/EarlierVersionsSheet';
import { ExportSheet } from '@/app/sheets/ExportSheet';
import { FindSheet } from '@/app/sheets/FindSheet';
import { ImportPreviewSheet } from '@/app/sheets/ImportPreviewSheet';
import { ImportSheet } from '@/app/sheets/ImportSheet';
import { JoinSheet } from '@/app/sheets/JoinSheet';
import { NewProjectSheet } from '@/app/sheets/NewProjectSheet';
import { PdfOptionsSheet } from '@/app/sheets/PdfOptionsSheet';
import { PersonSheet } from '@/app/sheets/PersonSheet';
import { PhaseEditorSheet } from '@/app/sheets/PhaseEditorSheet';
import { PhaseMenuSheet } from '@/app/sheets/PhaseMenuSheet';
import { PickPredecessorSheet } from '@/app/sheets/PickPredecessorSheet';
import { PlanMenuSheet } from '@/app/sheets/PlanMenuSheet';
import { ProjectMenuSheet } from '@/app/sheets/ProjectMenuSheet';
import { ProjectSettingsSheet } from '@/app/sheets/ProjectSettingsSheet';
import { QuickAddSheet } from '@/app/sheets/QuickAddSheet';
import { RecentlyDeletedSheet } from '@/app/sheets/RecentlyDeletedSheet';
import { RenamePersonSheet } from '@/app/sheets/RenamePersonSheet';
import { RenameProjectSheet } from '@/app/sheets/RenameProjectSheet';
import { SendUpdateSheet } from '@/app/sheets/SendUpdateSheet';
import { ShareSheet } from '@/app/sheets/ShareSheet';
import { ShiftPlanSheet } from '@/app/sheets/ShiftPlanSheet';
import { TaskEditorSheet } from '@/app/sheets/TaskEditorSheet';
import { TaskMenuSheet } from '@/app/sheets/TaskMenuSheet';
import { TemplatesSheet } from '@/app/sheets/TemplatesSheet';
import { UnseenChangesSheet } from '@/app/sheets/UnseenChangesSheet';
import { UpgradeSheet } from '@/app/sheets/UpgradeSheet';
import { ViewMenuSheet } from '@/app/sheets/ViewMenuSheet';
import { WhoSheet } from '@/app/sheets/WhoSheet';
import { WithProject } from '@/components/project/WithProject';
import type { Routes } from '@/constants/routes';
import { usePalette } from '@/hooks/useTheme';

const Stack = createNativeStackNavigator<Routes>();

// A swipe across the chart scrolls it, so only one from the screen's edge goes back.
const SCREEN: NativeStackNavigationOptions = {
  headerShown: false,
  fullScreenGestureEnabled: false,
};

const SHEET: NativeStackNavigationOptions = {
  // Not the contained kind, of which iOS closes only the top one when two close together.
  presentation: 'transparentModal',
  // iOS opens a sheet only once the last has closed, so a sheet animates itself and closes at once.
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** A sheet that is opened with a `projectId` can count on `useProject`. */
function sheetLayout({ route, children }: { route: { params?: object }; children: ReactElement }) {
  if (!route.params || !('projectId' in route.params)) return children;
  return <WithProject projectId={String(route.params.projectId)}>{children}</WithProject>;
}

export function Navigator() {
  const palette = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: { ...DefaultTheme.colors, background: palette.page },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Project" component={ProjectScreen} />
        <Stack.Screen name="Today" component={TodayScreen} />
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Group screenOptions={SHEET} screenLayout={sheetLayout}>
          <Stack.Screen name="Archived" component={ArchivedSheet} />
          <Stack.Screen name="Backup" component={BackupSheet} />
          <Stack.Screen name="CalendarChange" component={CalendarChangeSheet} />
          <Stack.Screen name="CatchUp" component={CatchUpSheet} />
          <Stack.Screen name="Choose" component={ChooseSheet} />
          <Stack.Screen name="ChooseColour" component={ChooseColourSheet} />
          <Stack.Screen name="Confirm" component={ConfirmSheet} />
          <Stack.Screen name="Conflicts" component={ConflictsSheet} />
          <Stack.Screen name="DeletePhase" component={DeletePhaseSheet} />
          <Stack.Screen name="Drive" component={DriveSheet} />
          <Stack.Screen name="DuplicateProject" component={DuplicateProjectSheet} />
          <Stack.Screen name="EarlierVersion" component={EarlierVersionSheet} />
          <Stack.Screen name="EarlierVersions" component={EarlierVersionsSheet} />
          <Stack.Screen name="Export" component={ExportSheet} />
          <Stack.Screen name="Find" component={FindSheet} />
          <Stack.Screen name="Import" component={ImportSheet} />
          <Stack.Screen name="ImportPreview" component={ImportPreviewSheet} />
          <Stack.Screen name="Join" component={JoinSheet} />
          <Stack.Screen name="NewProject" component={NewProjectSheet} />
          <Stack.Screen name="PdfOptions" component={PdfOptionsSheet} />
          <Stack.Screen name="Person" component={PersonSheet} />
          <Stack.Screen name="PhaseEditor" component={PhaseEditorSheet} />
          <Stack.Screen name="PhaseMenu" component={PhaseMenuSheet} />
          <Stack.Screen name="PickPredecessor" component={PickPredecessorSheet} />
          <Stack.Screen name="PlanMenu" component={PlanMenuSheet} />
          <Stack.Screen name="ProjectMenu" component={ProjectMenuSheet} />
          <Stack.Screen name="ProjectSettings" component={ProjectSettingsSheet} />
          <Stack.Screen name="QuickAdd" component={QuickAddSheet} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedSheet} />
          <Stack.Screen name="RenamePerson" component={RenamePersonSheet} />
          <Stack.Screen name="RenameProject" component={RenameProjectSheet} />
          <Stack.Screen name="SendUpdate" component={SendUpdateSheet} />
          <Stack.Screen name="Share" component={ShareSheet} />
          <Stack.Screen name="ShiftPlan" component={ShiftPlanSheet} />
          <Stack.Screen name="TaskEditor" component={TaskEditorSheet} />
          <Stack.Screen name="TaskMenu" component={TaskMenuSheet} />
          <Stack.Screen name="Templates" component={TemplatesSheet} />
          <Stack.Screen name="UnseenChanges" component={UnseenChangesSheet} />
          <Stack.Screen name="Upgrade" component={UpgradeSheet} />
          <Stack.Screen name="ViewMenu" component={ViewMenuSheet} />
          <Stack.Screen name="Who" component={WhoSheet} />
          <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

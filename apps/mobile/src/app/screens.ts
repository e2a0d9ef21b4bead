import { TasksScreen } from '../features/tasks/TasksScreen';
import { deferred } from '../ui/deferred';

// Only the task list is in the first load.
export const TABS = {
  Tasks: TasksScreen,
  Focus: deferred(async () => (await import('../features/focus/FocusScreen')).FocusScreen),
  Pet: deferred(async () => (await import('../features/pet/PetScreen')).PetScreen),
  Stats: deferred(async () => (await import('../features/stats/StatsScreen')).StatsScreen),
  Me: deferred(async () => (await import('../features/me/MeScreen')).MeScreen),
};

export const PAGES = {
  TaskEditor: deferred(
    async () => (await import('../features/tasks/TaskEditorScreen')).TaskEditorScreen,
  ),
  Settings: deferred(
    async () => (await import('../features/settings/SettingsScreen')).SettingsScreen,
  ),
};

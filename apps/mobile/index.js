import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { registerExportBackground } from './src/features/data/background';
import { registerFocusBackground } from './src/features/focus/background';
import { registerReminderBackground } from './src/features/reminders/background';

// The system can start these with no screen, so they are registered before anything renders.
registerReminderBackground();
registerFocusBackground();
registerExportBackground();

AppRegistry.registerComponent(name, () => App);

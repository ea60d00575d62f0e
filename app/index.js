import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/lib/crashReports';

startCrashReports();
registerRootComponent(App);

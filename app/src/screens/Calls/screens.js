export { DoNotCallScreen } from './DoNotCallScreen';
export { ManualCleansingScreen } from './ManualCleansingScreen';
export { PackageScreen } from './PackageScreen';
export { PackagesScreen } from './PackagesScreen';
export { RobotScreen } from './RobotScreen';

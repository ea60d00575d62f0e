export { AccountScreen } from './AccountScreen';
export { StaffScreen } from './StaffScreen';
export { StoresScreen } from './StoresScreen';

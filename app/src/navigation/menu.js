import { useScreens } from './AreasContext';

const GROUPS = {
  selling: ['Orders', 'TestDrives', 'Inventory', 'Calculator', 'Coupons', 'Library', 'BusinessCard'],
  leadFlow: ['Intake', 'Imports', 'Robot', 'Team'],
  setUp: ['Rules', 'Catalogue', 'Stores', 'Staff', 'Packages'],
};
const GROUPED = Object.values(GROUPS).flat();

/** The role's menu as `{ name, entries }` groups. The first is `daily`: every entry that no other group names. */
export function useMenu(isWanted) {
  const entries = useScreens().filter((screen) => screen.icon && isWanted(screen));
  return [
    { name: 'daily', entries: entries.filter(({ name }) => !GROUPED.includes(name)) },
    ...Object.entries(GROUPS).map(([name, members]) => ({
      name,
      entries: members.flatMap((member) => entries.find((entry) => entry.name === member) ?? []),
    })),
  ].filter((group) => group.entries.length > 0);
}

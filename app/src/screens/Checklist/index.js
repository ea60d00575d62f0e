import { ChecklistPanel } from './ChecklistPanel';

export default { screens: {}, homePanels: [ChecklistPanel] };

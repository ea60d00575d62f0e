import { MANAGEMENT } from '../../../../domain/roles';
import { APPROVAL_LOOKS } from './approvalLooks';
import { ApprovalsPanel } from './ApprovalsPanel';
import { TransferDetails } from './TransferDetails';

function describe({ kind, status, reason }, t) {
  const title = t(`approvals.news.${status}`, { type: t(`approvals.type.${kind}`) });
  return { ...APPROVAL_LOOKS[status], title, details: [reason] };
}

export default {
  load: () => import('./ApprovalsScreen'),
  screens: {
    Approvals: { path: 'approvals', roles: MANAGEMENT, tabFor: ['manager'], icon: 'checkmark-circle', tone: 'green' },
  },
  homePanels: [ApprovalsPanel],
  approvalDetails: { transfer: TransferDetails },
  timeline: {
    'approval.requested': ({ data }, { t }) => describe({ ...data, status: 'pending' }, t),
    // Another store is not told the outcome.
    'approval.decided': ({ data }, { t }) => describe({ status: 'decided', ...data }, t),
  },
  notices: {
    'approval.updated': ({ data }, { t }) => ({
      ...describe(data, t),
      ...(data.status === 'pending' && { open: ['Approvals', { view: 'pending' }] }),
    }),
  },
};

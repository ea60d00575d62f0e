import { useApproval } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { Decision } from '../Approvals/Decision';

/** Approve and Reject on the quote or order itself, for whoever may decide its request. */
export function PendingDecision({ record: { approvalId: id } }) {
  const isConsultant = useProfile().role === 'consultant';
  const approval = useApproval({ id }, { skip: isConsultant }).data;
  return approval?.canDecide ? <Decision approval={approval} /> : null;
}

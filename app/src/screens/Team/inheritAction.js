import { isOpenInStore } from '../../../../domain/lifecycle';
import { MANAGEMENT } from '../../../../domain/roles';
import { useInheritLeads } from '../../redux/endpoints/routing';
import { useBulkAction } from '../Pool/useBulkAction';
import { HeirsSheet } from './HeirsSheet';

// A list row does not say whether a converted lead still has an order to deliver, so the server decides.
const suits = (lead) =>
  Boolean(lead.ownerId) && (isOpenInStore(lead) || (lead.status === 'converted' && lead.openOrders !== 0));

function InheritSheet(props) {
  const { run, sheet } = useBulkAction('inherit', useInheritLeads(), props);
  const [{ storeId, ownerId }, ...others] = props.leads.filter(suits);
  const soleOwnerId = others.every((lead) => lead.ownerId === ownerId) ? ownerId : null;
  return <HeirsSheet {...sheet} storeId={storeId} exceptId={soleOwnerId} onSave={run} />;
}

export const INHERIT_ACTION = {
  name: 'inherit',
  icon: 'swap-horizontal',
  roles: MANAGEMENT,
  suits,
  Sheet: InheritSheet,
};

import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { DuplicateOffer } from './DuplicateOffer';
import { LeadFields } from './LeadFields';

/** A duplicate is answered with the existing lead, in place of an error. Children are further fields. */
export function LeadFormScreen({ form, onDuplicate, children, ...props }) {
  const { t } = useTranslation();
  const duplicate = form.failure?.code === 'duplicate_lead' && form.failure;
  return (
    <FormScreen
      form={duplicate ? { ...form, failure: null } : form}
      summary={duplicate && <DuplicateOffer duplicate={duplicate} onAccept={onDuplicate} />}
      saveTitle={t('leads.entry.save')}
      {...props}
    >
      <LeadFields form={form}>{children}</LeadFields>
    </FormScreen>
  );
}

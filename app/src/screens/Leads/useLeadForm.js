import { useMemo } from 'react';
import { toE164 } from '../../../../domain/phone';
import { text } from '../../../../domain/schemas/fields';
import { leadEntrySchema, leadFieldsSchema, PHONE_HINT } from '../../../../domain/schemas/leads';
import { useSaveForm } from '../../components/form/useSaveForm';
import { useProfile } from '../../redux/session';

/** The lead form. Phones are checked here as well as on the server, since a queued entry cannot be asked about. */
export function useLeadForm({ needsPhone = true, ...options }) {
  const { country } = useProfile().settings;
  const schema = useMemo(() => {
    const checked = (field) => field.refine((typed) => typed === '' || toE164(typed, country) !== null, PHONE_HINT);
    return leadFieldsSchema.extend({
      phone: checked(needsPhone ? leadFieldsSchema.shape.phone : text(50)),
      storeId: leadEntrySchema.shape.storeId,
      otherPhones: checked(text(50))
        .array()
        .transform((phones) => phones.filter(Boolean)),
    });
  }, [country, needsPhone]);
  return useSaveForm({ schema, ...options });
}

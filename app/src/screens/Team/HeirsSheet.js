import { useTranslation } from 'react-i18next';
import { heirsSchema } from '../../../../domain/schemas/rules';
import { Banner } from '../../components/Banner';
import { ChipsField } from '../../components/form/ChoiceFields';
import { EditSheet } from '../../components/form/EditSheet';
import { useSaveForm } from '../../components/form/useSaveForm';
import { optionsOf } from '../../components/Picker';
import { Loaded } from '../../components/QueryStates';
import { useAllUsers } from '../../redux/endpoints/accounts';

/** Asks who in the store takes over, and runs `onSave({ toUserIds })`. With no store, the colleagues are the admins. */
export function HeirsSheet({ storeId, exceptId, onSave, header, children, ...props }) {
  const { t } = useTranslation();
  const staff = useAllUsers({ active: true, ...(storeId ? { storeId } : { role: 'admin' }) });
  const options = optionsOf(staff.items.filter(({ id }) => id !== exceptId));
  const form = useSaveForm({ schema: heirsSchema, defaults: { toUserIds: [] }, save: onSave });
  return (
    <EditSheet form={form} saveTitle={t('handover.save')} {...props}>
      {header}
      <Loaded query={staff}>
        {() =>
          options.length === 0 ? (
            <Banner tone="orange" text={t('handover.noHeirs')} />
          ) : (
            <ChipsField
              form={form}
              name="toUserIds"
              label={t('handover.heirs')}
              hint={t('handover.heirsHint')}
              options={options}
              multiple
            />
          )
        }
      </Loaded>
      {children}
    </EditSheet>
  );
}

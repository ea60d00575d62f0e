import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { optionsOf, Picker } from '../../components/Picker';
import { RecordListScreen } from '../../components/RecordListScreen';
import { useStores, useUsers } from '../../redux/endpoints/accounts';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { UserSheet } from './UserSheet';

export function StaffScreen() {
  const { t } = useTranslation();
  const { role } = useProfile();
  const stores = useStores().items;
  const [storeId, setStoreId] = useState(null);
  const stateOf = (user) => (user.active ? user.suspended && t('staff.suspended') : t('common.inactive'));

  return (
    <RecordListScreen
      title={t('screens.Staff')}
      query={useUsers({ storeId })}
      header={
        stores.length > 1 && (
          <Picker
            label={t('staff.showing')}
            noneLabel={t('staff.allStores')}
            options={optionsOf(stores)}
            value={storeId}
            onChange={setStoreId}
          />
        )
      }
      empty={{ icon: 'people-outline', title: t('staff.none') }}
      editor={(user, close) => <UserSheet user={user} stores={stores} onClose={close} />}
      row={(user, edit) => (
        <RowCard
          icon="person-outline"
          tone="purple"
          title={user.name}
          details={[
            joinParts(t(`roles.${user.role}`), stores.find(({ id }) => id === user.storeId)?.name),
            user.account,
          ]}
          aside={stateOf(user) && <Badge text={stateOf(user)} tone="orange" />}
          onPress={role === 'admin' || user.role === 'consultant' ? edit : undefined}
        />
      )}
    />
  );
}

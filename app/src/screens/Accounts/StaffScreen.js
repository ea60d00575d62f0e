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
  const storeOf = (user) => stores.find(({ id }) => id === user.storeId)?.name;
  const badgeOf = ({ active, suspended }) =>
    (!active || suspended) && <Badge text={t(active ? 'staff.suspended' : 'common.inactive')} tone="orange" />;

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
      canEdit={(user) => role === 'admin' || user.role === 'consultant'}
      columns={[
        { title: t('common.name'), flex: 2, cell: (user) => [user.name, user.account] },
        { title: t('staff.role'), cell: (user) => t(`roles.${user.role}`) },
        { title: t('staff.store'), flex: 2, cell: storeOf },
        { title: t('common.status'), cell: (user) => badgeOf(user) || t('common.active') },
      ]}
      row={(user, edit) => (
        <RowCard
          icon="person-outline"
          tone="purple"
          title={user.name}
          details={[joinParts(t(`roles.${user.role}`), storeOf(user)), user.account]}
          aside={badgeOf(user)}
          onPress={edit}
        />
      )}
    />
  );
}

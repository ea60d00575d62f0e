import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { optionsOf, Picker } from '../../components/Picker';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useStores } from '../../redux/endpoints/accounts';
import { useChangeTeam, useTeam } from '../../redux/endpoints/routing';
import { useProfile } from '../../redux/session';
import { useIsWide } from '../../utils/useIsWide';
import { HandoverSheet } from './HandoverSheet';
import { MemberCard } from './MemberCard';
import { SavedToggle } from './SavedToggle';
import { TeamTable } from './TeamTable';

const weightToday = ({ weight, availableToday, suspended }) => (availableToday && !suspended ? weight : 0);

function Team({ team: { storeId, autoAssign, members } }) {
  const { t } = useTranslation();
  const changeTeam = useChangeTeam();
  const isWide = useIsWide();
  const [leaving, setLeaving] = useState(null);
  const totalWeight = members.reduce((total, member) => total + weightToday(member), 0);
  const withShares = members.map((member) => ({ ...member, share: weightToday(member) / (totalWeight || 1) }));
  const actions = { autoAssign, onHandOver: setLeaving };
  return (
    <>
      <Card>
        <View>
          <SavedToggle
            label={t('team.autoAssign')}
            value={autoAssign}
            onSave={(value) => changeTeam({ id: storeId, autoAssign: value })}
          />
          <Text variant="caption">{t(autoAssign ? 'team.autoAssignOn' : 'team.autoAssignOff')}</Text>
        </View>
        {autoAssign && totalWeight === 0 && <Banner tone="orange" text={t('team.nobodyAvailable')} />}
      </Card>
      {isWide && members.length > 0 && <TeamTable members={withShares} {...actions} />}
      {!isWide && withShares.map((member) => <MemberCard key={member.id} member={member} {...actions} />)}
      {leaving && <HandoverSheet user={leaving} onClose={() => setLeaving(null)} />}
      {members.length === 0 && <Empty icon="people-outline" title={t('team.none')} hint={t('team.noneHint')} />}
    </>
  );
}

export function TeamScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { store } = useProfile();
  const stores = useStores({}, { skip: Boolean(store) });
  const storeId = store?.id ?? route.params?.storeId ?? stores.items[0]?.id;
  const query = useTeam({ id: storeId }, { skip: !storeId });
  return (
    <Screen title={t('screens.Team')} subtitle={store?.name} scroll>
      {!store && (
        <Loaded query={stores}>
          {(all) =>
            all.length === 0 ? (
              <Empty icon="storefront-outline" title={t('stores.none')} hint={t('stores.noneHint')} />
            ) : (
              <Picker
                label={t('leads.field.store')}
                options={optionsOf(all)}
                value={storeId}
                onChange={(chosen) => navigation.setParams({ storeId: chosen })}
              />
            )
          }
        </Loaded>
      )}
      {storeId && <Loaded query={query}>{(team) => <Team team={team} />}</Loaded>}
    </Screen>
  );
}

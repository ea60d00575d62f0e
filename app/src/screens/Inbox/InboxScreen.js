import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { useContributions, useOpen } from '../../navigation/AreasContext';
import { useMarkRead, useNotices } from '../../redux/endpoints/inbox';
import { useFormat } from '../../utils/useFormat';

/** Each area's `notices` maps its types to `(notice, { t, format }) => ({ icon, tone, title, details, open })`. */
function NoticeRow({ notice, isNew }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openScreen = useOpen();
  const describe = Object.assign({}, ...useContributions('notices'))[notice.type];
  const {
    details = [],
    open,
    ...look
  } = describe?.(notice, { t, format }) ?? { icon: 'notifications', title: t('inbox.other') };
  const target = open ?? (notice.canOpenLead && ['Lead', { id: notice.leadId }]);
  return (
    <RowCard
      {...look}
      details={[notice.leadName, ...details, format.relative(notice.at)]}
      aside={isNew && <Badge tone="blue" text={t('inbox.new')} />}
      onPress={target ? () => openScreen(...target) : undefined}
    />
  );
}

/** Seeing the inbox reads it. Gives the ids that were new on this visit, which stay marked until it ends. */
function useReadOnSight({ items, isSuccess }) {
  const markRead = useMarkRead();
  const isSeen = useIsFocused() && isSuccess;
  const [newIds, setNewIds] = useState([]);
  useEffect(() => {
    const unseen = items.filter(({ id, unread }) => unread && !newIds.includes(id)).map(({ id }) => id);
    if (!isSeen || unseen.length === 0) return;
    setNewIds([...newIds, ...unseen]);
    // If this fails they are simply still unread next time.
    Promise.allSettled([markRead({ upToId: unseen[0] })]);
  }, [items, isSeen, newIds, markRead]);
  return newIds;
}

export function InboxScreen() {
  const { t } = useTranslation();
  const notices = useNotices();
  const newIds = useReadOnSight(notices);
  return (
    <Screen title={t('screens.Inbox')}>
      <PagedList
        query={notices}
        row={(notice) => <NoticeRow notice={notice} isNew={newIds.includes(notice.id)} />}
        empty={<Empty icon="notifications-outline" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />}
      />
    </Screen>
  );
}

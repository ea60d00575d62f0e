import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { useContributions, useOpen } from '../../navigation/AreasContext';
import { useMarkRead, useNotices } from '../../redux/endpoints/inbox';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { noticeColumns, NoticeRow } from './NoticeRow';

/**
 * Gives the function that words a notice. Each area's `notices` maps its types to
 * `(notice, { t, format }) => ({ icon, tone, title, details, open })`.
 */
function useWording(newIds) {
  const { t } = useTranslation();
  const format = useFormat();
  const describers = Object.assign({}, ...useContributions('notices'));
  return (notice) => {
    const { id, type, leadId, leadName, canOpenLead, at } = notice;
    const unknown = { icon: 'notifications', title: t('inbox.other') };
    const { details = [], open, ...look } = describers[type]?.(notice, { t, format }) ?? unknown;
    return {
      ...look,
      id,
      leadName,
      details: joinParts(...details),
      when: format.relative(at),
      isNew: newIds.includes(id),
      target: open ?? (canOpenLead && ['Lead', { id: leadId }]),
    };
  };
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
  const open = useOpen();
  const word = useWording(useReadOnSight(notices));
  return (
    <Screen title={t('screens.Inbox')}>
      <PagedList
        query={{ ...notices, items: notices.items.map(word) }}
        columns={noticeColumns(t)}
        pressOf={({ target }) => (target ? () => open(...target) : undefined)}
        row={(notice, onPress) => <NoticeRow notice={notice} onPress={onPress} />}
        empty={<Empty icon="notifications-outline" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { useOpen } from '../../navigation/AreasContext';
import { useUnread } from '../../redux/endpoints/inbox';

export function InboxBell() {
  const { t } = useTranslation();
  const open = useOpen();
  const count = useUnread().data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={t('inbox.bell', { count })}
      count={count}
      onPress={() => open('Inbox')}
    />
  );
}

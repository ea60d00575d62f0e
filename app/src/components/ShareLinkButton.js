import { useTranslation } from 'react-i18next';
import { shareLink } from '../lib/share';
import { useToast } from '../redux/toast';
import { Button } from './Button';

/** Shares `url`, or the link that `getUrl()` asks the server for. Where there is no share sheet it is copied. */
export function ShareLinkButton({ url, getUrl, subject, ...props }) {
  const { t } = useTranslation();
  const toast = useToast();

  async function share() {
    const outcome = await shareLink({ url: url ?? (await getUrl()), title: subject });
    if (outcome === 'copied') toast(t('files.linkCopied'));
  }
  return <Button icon="link-outline" title={t('files.shareLink')} onPress={share} {...props} />;
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/QueryStates';
import { Tiles } from '../../components/Tiles';
import { useInheritWork, useOpenWork } from '../../redux/endpoints/routing';
import { useToast } from '../../redux/toast';
import { HeirsSheet } from './HeirsSheet';

const WORK_TONES = { leads: 'blue', tasks: 'orange', orders: 'green' };

/** Shows a user's open work and hands all of it over. `blockedSave` is the change that the work stood in the way of. */
export function HandoverSheet({ user, blockedSave, onClose, children }) {
  const { t } = useTranslation();
  const toast = useToast();
  const work = useOpenWork({ id: user.id });
  const inheritWork = useInheritWork();

  async function handOver(heirs) {
    await inheritWork({ id: user.id, ...heirs });
    await blockedSave?.();
    toast(t('handover.done'));
    onClose();
  }
  const tilesOf = (counts) =>
    Object.entries(WORK_TONES).map(([kind, tone]) => ({ label: t(`handover.${kind}`), value: counts[kind], tone }));

  return (
    <HeirsSheet
      title={t('handover.title')}
      subtitle={user.name}
      saveTitle={t(blockedSave ? 'handover.saveAndFinish' : 'handover.save')}
      storeId={user.storeId}
      exceptId={user.id}
      onSave={handOver}
      onClose={onClose}
      header={
        <>
          {blockedSave && <Banner tone="red" icon="hand-left-outline" text={t('handover.blocked', user)} />}
          <Card>
            <Loaded query={work}>{(counts) => <Tiles tiles={tilesOf(counts)} />}</Loaded>
          </Card>
        </>
      }
    >
      {children}
    </HeirsSheet>
  );
}

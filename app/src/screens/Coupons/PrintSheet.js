import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/QueryStates';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { printHtml } from '../../lib/print';
import { useQrSheet } from '../../redux/endpoints/coupons';

/** Prints a campaign's unused codes as QR coupons, one part at a time. */
export function PrintSheet({ campaign, onClose }) {
  const { t } = useTranslation();
  const [{ cursor, part }, setPlace] = useState({ part: 1 });
  return (
    <Sheet title={t('coupons.print.title')} subtitle={campaign.name} onClose={onClose}>
      <Loaded query={useQrSheet({ id: campaign.id, cursor })}>
        {({ html, count, nextCursor }) => (
          <>
            <Text>{count > 0 ? t('coupons.print.part', { part, count }) : t('coupons.print.none')}</Text>
            {count > 0 && (
              <Button large icon="print-outline" title={t('coupons.print.go')} onPress={() => printHtml(html)} />
            )}
            {nextCursor && (
              <Button
                kind="outline"
                title={t('coupons.print.next')}
                onPress={() => setPlace({ cursor: nextCursor, part: part + 1 })}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

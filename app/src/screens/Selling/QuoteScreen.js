import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../../../domain/calendar';
import { isOfferable, LINK_DAYS } from '../../../../domain/quote';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { shareImage } from '../../lib/shareImage';
import { useOpen } from '../../navigation/AreasContext';
import { useQuote, useShareQuote } from '../../redux/endpoints/selling';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { carName } from './carName';
import { LeftToStore } from './LeftToStore';
import { PendingDecision } from './PendingDecision';
import { QuoteLines } from './QuoteLines';
import { Total } from './Total';

const NOTICES = {
  pending: { tone: 'orange', icon: 'time-outline' },
  approved: { tone: 'green', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'red', icon: 'close-circle-outline' },
};

/** This card becomes the shared image, so it holds only what the customer should see. */
function CustomerCopy({ quote, name }) {
  const { t } = useTranslation();
  const { money, day, timeZone } = useFormat();
  return (
    <Card title={joinParts(quote.storeName, name)} style={styles.flat}>
      <View>
        <Text variant="figure">{carName(quote)}</Text>
        <Text variant="caption">
          {joinParts(t('quote.for', { name: quote.leadName }), day(dayOf(new Date(quote.updatedAt), timeZone)))}
        </Text>
      </View>
      <QuoteLines quote={quote} />
      <Total label={t('quote.total')} value={money(quote.total)} />
      {quote.ownerName && <Text variant="caption">{t('quote.consultant', { name: quote.ownerName })}</Text>}
    </Card>
  );
}

export function QuoteScreen({ route }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { store } = useProfile();
  const { id } = route.params;
  const query = useQuote({ id });
  const shareQuote = useShareQuote();
  const copy = useRef(null);

  const { data } = query;
  const name = data ? t('quote.numbered', { number: data.number }) : t('screens.Quote');
  const isWorkable = store && data && !data.isOrdered;
  const edit = isWorkable && (
    <Button kind="outline" title={t('common.edit')} onPress={() => open('QuoteEntry', { leadId: data.leadId, id })} />
  );
  const order = isWorkable && isOfferable(data) && (
    <Button
      large
      icon="receipt-outline"
      title={t('order.action')}
      onPress={() => open('OrderEntry', { leadId: data.leadId, quoteId: id })}
    />
  );

  return (
    <Screen title={name} subtitle={data?.leadName} actions={edit} footer={order} scroll narrow>
      <Loaded query={query}>
        {(quote) => (
          <>
            {quote.status in NOTICES && (
              <Banner
                {...NOTICES[quote.status]}
                text={t(`quote.notice.${quote.status}`, { reason: quote.rejectionReason })}
              />
            )}
            {quote.orderId && (
              <Banner text={t('quote.ordered')}>
                <Button
                  kind="outline"
                  title={t('quote.openOrder')}
                  onPress={() => open('Order', { id: quote.orderId })}
                />
              </Banner>
            )}
            <View ref={copy} collapsable={false}>
              <CustomerCopy quote={quote} name={name} />
            </View>
            {quote.status === 'pending' && <PendingDecision record={quote} />}
            {store && isOfferable(quote) && (
              <>
                <View style={layout.wrap}>
                  <ShareLinkButton
                    kind="outline"
                    grow
                    subject={name}
                    getUrl={async () => (await shareQuote({ id })).url}
                  />
                  <Button
                    kind="outline"
                    grow
                    icon="image-outline"
                    title={t('quote.shareImage')}
                    onPress={() => shareImage(copy, name)}
                  />
                </View>
                <Text variant="caption" center>
                  {t('quote.linkLasts', { count: LINK_DAYS })}
                </Text>
              </>
            )}
            <View style={layout.wrap}>
              {' '}
              <Button
                kind="outline"
                grow
                icon="calculator-outline"
                title={t('quote.calculate')}
                onPress={() => open('Calculator', { price: quote.total })}
              />
              <Button
                kind="outline"
                grow
                title={t('selling.openLead')}
                onPress={() => open('Lead', { id: quote.leadId })}
              />
            </View>
            {!store && <LeftToStore record={quote} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

// The web's image capture paints a shadow over the card's content.
const styles = StyleSheet.create({ flat: { boxShadow: 'none' } });

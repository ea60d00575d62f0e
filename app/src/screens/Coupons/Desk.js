import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { codeKey, isWholeCode } from '../../../../domain/coupons';
import { LONGEST_CODE } from '../../../../domain/schemas/coupons';
import { Button } from '../../components/Button';
import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { layout } from '../../constants/theme';
import { useLookUpCoupon } from '../../redux/endpoints/coupons';
import { useIsWide } from '../../utils/useIsWide';
import { Offer } from './Offer';
import { Scanner } from './Scanner';
import { Refused } from './Verdict';

/** Takes a scanned or typed code through to its redemption. With `orderId` the order is chosen already. */
export function Desk({ orderId, initialCode = '', onRedeemed }) {
  const { t } = useTranslation();
  const lookUp = useLookUpCoupon();
  const isWide = useIsWide();
  const [text, setText] = useState(initialCode);
  const [{ isBusy, offer, failure }, setState] = useState({ isBusy: Boolean(initialCode) });
  // The camera reports a code many times, and may do so once more after it has closed.
  const awaitsScan = useRef(true);
  const isAsking = useRef(false);

  const find = useCallback(
    async (written) => {
      const code = written.slice(0, 2 * LONGEST_CODE);
      if (isAsking.current || !/[^.]/.test(codeKey(code))) return;
      isAsking.current = true;
      awaitsScan.current = false;
      setText(code);
      setState({ isBusy: true });
      setState(
        await lookUp(code, orderId).then(
          (found) => ({ offer: found }),
          (error) => ({ failure: error }),
        ),
      );
      isAsking.current = false;
    },
    [lookUp, orderId],
  );
  useEffect(() => void find(initialCode), [find, initialCode]);

  function type(typed) {
    setText(typed);
    if (isWholeCode(typed)) find(typed);
  }
  function startAgain() {
    awaitsScan.current = true;
    setText('');
    setState({});
  }

  return (
    <ScrollView
      contentContainerStyle={[layout.content, styles.desk]}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
    >
      {offer ? (
        <Offer offer={offer} onRedeemed={onRedeemed} />
      ) : (
        <View style={layout.tight}>
          <Text variant="label">{t('coupons.code')}</Text>
          <View style={layout.row}>
            <View style={layout.grow}>
              <Input
                label={t('coupons.code')}
                placeholder={t('coupons.typeCode')}
                // At a desk, a handheld scanner types into the box that has the focus.
                autoFocus={isWide}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={2 * LONGEST_CODE}
                value={text}
                onChangeText={type}
                onSubmitEditing={() => find(text)}
              />
            </View>
            <Button title={t('coupons.lookUp')} busy={isBusy} disabled={!text.trim()} onPress={() => find(text)} />
          </View>
        </View>
      )}
      {failure && (
        <Refused refusal={failure} hint={failure.code === 'offline' && t('coupons.neverQueued')}>
          {failure.status !== 404 && <Button title={t('common.retry')} onPress={() => find(text)} />}
        </Refused>
      )}
      {offer || failure ? (
        <Button kind="outline" icon="scan-outline" title={t('coupons.another')} onPress={startAgain} />
      ) : (
        !(isBusy && initialCode) && <Scanner onScan={(code) => awaitsScan.current && find(code)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ desk: { maxWidth: 560 } });

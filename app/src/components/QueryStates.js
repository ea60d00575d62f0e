import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { TintedIcon } from './Icon';
import { Text } from './Text';

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator style={styles.state} color={colors.accent} aria-label={t('common.loading')} />;
}

/** Says that there is nothing here. Its children offer what to do next. */
export function Empty({ icon = 'file-tray-outline', title, hint, children }) {
  return (
    <View style={styles.state}>
      <TintedIcon name={icon} tone="grey" size={64} />
      <Text variant="heading" center>
        {title}
      </Text>
      {hint && (
        <Text color={colors.muted} center>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A failed load says so and offers Retry, above whatever was loaded before. */
export function LoadFailure({ query, onRetry = query.refetch }) {
  const { t } = useTranslation();
  const isFinal = [403, 404].includes(query.error?.status);
  const retry = (
    <Button kind="danger" title={t('common.retry')} busy={query.isFetching} onPress={() => void onRetry()} />
  );
  return <ErrorBanner error={query.error} action={!isFinal && retry} />;
}

/**
 * Draws `children(data)` once the query has it. What the user may no longer see is taken off the screen.
 * `worksOffline` is for a part that is as good from its saved copy, where a warning would only put the user off.
 */
export function Loaded({ query, worksOffline, children }) {
  const isShown = query.data !== undefined && ![403, 404].includes(query.error?.status);
  return (
    <>
      {!(worksOffline && isShown) && <LoadFailure query={query} />}
      {isShown ? children(query.data) : !query.error && <Loading />}
    </>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'center', gap: space.md, padding: space.huge } });

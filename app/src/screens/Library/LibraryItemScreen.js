import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Empty, Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ServerImage } from '../../components/ServerImage';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { ConfirmSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, layout, radius, space } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useContentItem, useRemoveContentItem, useShareContentItem } from '../../redux/endpoints/library';
import { useProfile } from '../../redux/session';
import { useDownload } from '../../utils/useTransfers';
import { Article } from './Article';
import { hasPicture, KIND_LOOKS, sizeOf } from './items';

function AdminActions({ item: { id, title } }) {
  const { t } = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const remove = useRemoveContentItem();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="create-outline"
        tone="blue"
        label={t('common.edit')}
        onPress={() => open('LibraryEdit', { id })}
      />
      <IconButton icon="trash-outline" tone="red" label={t('common.remove')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('library.removeTitle')}
          message={t('library.removeMessage', { title })}
          confirmTitle={t('common.remove')}
          danger
          onConfirm={() => remove({ id }).then(() => navigation.goBack())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Content({ item }) {
  const { t } = useTranslation();
  const { kind, title, summary, fileUri } = item;
  const isArticle = kind === 'article';
  return (
    <View style={styles.page}>
      <View style={styles.heading}>
        {isArticle && fileUri && <ServerImage url={fileUri} label={t('library.cover')} style={styles.cover} />}
        <Text variant="figure" role="heading" aria-level={2} lines={3}>
          {title}
        </Text>
        {summary && (
          <Text color={colors.muted} lines={isArticle ? 2 : 8}>
            {summary}
          </Text>
        )}
      </View>
      {isArticle ? (
        <Article title={title} body={item.body} />
      ) : hasPicture(item) ? (
        <ServerImage url={fileUri} label={title} style={styles.picture} resizeMode="contain" />
      ) : (
        <Empty icon={KIND_LOOKS[kind].icon} title={item.fileName} hint={sizeOf(t, item.fileSize)} />
      )}
    </View>
  );
}

export function LibraryItemScreen() {
  const { t } = useTranslation();
  const { id } = useRoute().params;
  const query = useContentItem({ id });
  const share = useShareContentItem();
  const download = useDownload();
  const isAdmin = useProfile().role === 'admin';
  const item = query.error?.status === 404 ? undefined : query.data;

  const footer = item && (
    <>
      <View style={layout.wrap}>
        {item.kind !== 'article' && (
          <Button
            kind="outline"
            grow
            icon="download-outline"
            title={t('library.openFile')}
            onPress={() => download(item.fileUri, { name: item.fileName })}
          />
        )}
        <ShareLinkButton grow subject={item.title} getUrl={async () => (await share({ id })).url} />
      </View>
      <Text variant="caption" center>
        {t(isAdmin ? 'library.shareHintAdmin' : 'library.shareHint')}
      </Text>
    </>
  );
  return (
    <Screen
      title={t(item ? `library.kind.${item.kind}` : 'screens.LibraryItem')}
      actions={isAdmin && item && <AdminActions item={item} />}
      footer={footer}
    >
      <View style={item ? styles.paper : layout.content}>
        <Loaded query={query}>{(loaded) => <Content item={loaded} />}</Loaded>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: colors.card },
  page: { flex: 1, width: '100%', maxWidth: 712, alignSelf: 'center' },
  heading: { padding: space.lg, paddingBottom: 0, gap: space.sm },
  cover: { height: 120, borderRadius: radius.control },
  picture: { flex: 1, margin: space.lg },
});

import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_KINDS } from '../../../../domain/schemas/library';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Empty } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { ServerImage } from '../../components/ServerImage';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { layout, radius } from '../../constants/theme';
import { useOpen } from '../../navigation/AreasContext';
import { useContentItems } from '../../redux/endpoints/library';
import { useProfile } from '../../redux/session';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { hasPicture, KIND_LOOKS, MEGABYTE, sizeOf } from './items';

const THUMBNAIL = 64;

function ItemRow({ item }) {
  const { t } = useTranslation();
  const open = useOpen();
  const format = useFormat();
  const { icon, tone } = KIND_LOOKS[item.kind];
  // The thumbnail is the file itself, so a large one waits until the item is opened.
  const hasThumbnail = hasPicture(item) && item.fileSize <= MEGABYTE;
  return (
    <Card style={styles.row} onPress={() => open('LibraryItem', { id: item.id })}>
      {hasThumbnail ? (
        <ServerImage url={item.fileUri} style={styles.thumbnail} />
      ) : (
        <TintedIcon name={icon} tone={tone} size={THUMBNAIL} square />
      )}
      <View style={layout.grow}>
        <Text variant="heading" lines={2}>
          {item.title}
        </Text>
        {item.summary && (
          <Text variant="caption" lines={2}>
            {item.summary}
          </Text>
        )}
        <Text variant="label" tone={tone}>
          {joinParts(
            t(`library.kind.${item.kind}`),
            item.kind !== 'article' && sizeOf(t, item.fileSize),
            format.date(item.createdAt),
          )}
        </Text>
      </View>
    </Card>
  );
}

export function LibraryScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const { kind, q } = useRoute().params ?? {};
  const isAdmin = useProfile().role === 'admin';
  const add = isAdmin && <Button icon="add" title={t('common.add')} onPress={() => open('LibraryEdit', { kind })} />;
  const empty = q ? (
    <Empty icon="search-outline" title={t('library.noMatch')} />
  ) : (
    <Empty
      icon="library-outline"
      title={t('library.none')}
      hint={t(isAdmin ? 'library.noneHintAdmin' : 'library.noneHint')}
    >
      {add}
    </Empty>
  );

  return (
    <Screen title={t('screens.Library')} actions={add}>
      <Tabs
        options={['all', ...CONTENT_KINDS].map((value) => ({ value, label: t(`library.tab.${value}`) }))}
        value={kind ?? 'all'}
        onChange={(value) => navigation.setParams({ kind: value === 'all' ? undefined : value })}
      />
      <SearchBar
        label={t('library.search')}
        initialText={q}
        onSearch={(text) => navigation.setParams({ q: text || undefined })}
      />
      <PagedList query={useContentItems({ kind, q })} row={(item) => <ItemRow item={item} />} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.control },
});

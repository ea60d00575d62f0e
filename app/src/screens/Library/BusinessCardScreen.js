import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardSchema } from '../../../../domain/schemas/library';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditSheet } from '../../components/form/EditSheet';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { ProgressBar } from '../../components/ProgressBar';
import { Loaded } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ServerImage } from '../../components/ServerImage';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { SheetButton } from '../../components/SheetButton';
import { Text } from '../../components/Text';
import { colors, layout, radius, space } from '../../constants/theme';
import { choosePhoto } from '../../lib/photo';
import {
  CARD_PHOTO_ADDRESS,
  useCard,
  useChangeCard,
  useRemoveCardPhoto,
  useShareCard,
} from '../../redux/endpoints/library';
import { joinParts } from '../../utils/joinParts';
import { useFormat } from '../../utils/useFormat';
import { useUpload } from '../../utils/useTransfers';

const PORTRAIT = 104;

function CardSheet({ card: { title, phone, intro }, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useChangeCard();
  const form = useSaveForm({
    schema: cardSchema,
    defaults: { title: title ?? '', phone: phone ? format.phone(phone) : '', intro: intro ?? '' },
    save: (values) => change(values).then(onClose),
  });
  return (
    <EditSheet form={form} title={t('screens.BusinessCard')} onClose={onClose}>
      <TextField form={form} name="title" label={t('businessCard.title')} />
      <TextField form={form} name="phone" label={t('businessCard.phone')} inputMode="tel" autoComplete="tel" />
      <TextField form={form} name="intro" label={t('businessCard.intro')} multiline />
    </EditSheet>
  );
}

function PhotoActions({ hasPhoto }) {
  const { t } = useTranslation();
  const { upload, progress } = useUpload();
  const removePhoto = useRemoveCardPhoto();

  async function changePhoto() {
    const photo = await choosePhoto();
    if (photo) await upload(CARD_PHOTO_ADDRESS, photo);
  }
  return (
    <>
      <View style={layout.wrap}>
        <Button
          kind="outline"
          grow
          icon="image-outline"
          title={t(hasPhoto ? 'businessCard.changePhoto' : 'businessCard.addPhoto')}
          onPress={changePhoto}
        />
        {hasPhoto && <Button kind="danger" grow title={t('businessCard.removePhoto')} onPress={() => removePhoto()} />}
      </View>
      {progress !== null && <ProgressBar label={t('library.uploading')} value={progress} />}
    </>
  );
}

function Preview({ card: { name, title, storeName, phone, intro, photoUri } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      {photoUri ? (
        <ServerImage url={photoUri} label={t('businessCard.photo')} style={styles.portrait} />
      ) : (
        <Avatar name={name} size={64} />
      )}
      <View>
        <Text variant="figure" center>
          {name}
        </Text>
        <Text color={colors.muted} center>
          {joinParts(title, storeName)}
        </Text>
      </View>
      {phone && (
        <Text variant="heading" tone="blue">
          {format.phone(phone)}
        </Text>
      )}
      {intro && <Text center>{intro}</Text>}
    </Card>
  );
}

export function BusinessCardScreen() {
  const { t } = useTranslation();
  const query = useCard();
  const share = useShareCard();
  const card = query.data;
  return (
    <Screen
      title={t('screens.BusinessCard')}
      actions={
        card && (
          <SheetButton
            kind="outline"
            icon="create-outline"
            title={t('common.edit')}
            sheet={(close) => <CardSheet card={card} onClose={close} />}
          />
        )
      }
      footer={card && <ShareLinkButton large subject={card.name} getUrl={async () => (await share()).url} />}
      scroll
      narrow
    >
      <Loaded query={query}>
        {() => (
          <>
            <Preview card={card} />
            <PhotoActions hasPhoto={Boolean(card.photoUri)} />
            <Banner
              tone={card.phone ? 'blue' : 'orange'}
              text={t(card.phone ? 'businessCard.hint' : 'businessCard.noPhone')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xxl, borderTopWidth: space.xs, borderTopColor: colors.ornament },
  portrait: { width: PORTRAIT, height: PORTRAIT, borderRadius: radius.round },
});

import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { CONTENT_KINDS, contentSchema, FILE_TYPES, MAX_FILE_MB } from '../../../../domain/schemas/library';
import { Button } from '../../components/Button';
import { ChipsField } from '../../components/form/ChoiceFields';
import { Field } from '../../components/form/Field';
import { FormScreen, WhenLoaded } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useSaveForm } from '../../components/form/useSaveForm';
import { PickerBox } from '../../components/Picker';
import { ProgressBar } from '../../components/ProgressBar';
import { layout } from '../../constants/theme';
import { pickFile } from '../../lib/pickFile';
import {
  contentUploadAddress,
  useAddArticle,
  useChangeContentItem,
  useContentItem,
  useRemoveCover,
} from '../../redux/endpoints/library';
import { useToast } from '../../redux/toast';
import { useUpload } from '../../utils/useTransfers';
import { ArticleField } from './ArticleField';
import { MEGABYTE, sizeOf } from './items';

/** `file` is a picked file, which has a `part`, or the one already saved. */
const formSchema = z.preprocess(
  // An article's text is kept while another kind is tried, but not sent with it.
  (values) => (values.kind === 'article' ? values : { ...values, body: null }),
  contentSchema
    .safeExtend({ file: z.any() })
    .refine(({ kind, file }) => file || kind === 'article', { path: ['file'], error: 'Required' })
    .refine(({ file }) => !(file?.size > MAX_FILE_MB * MEGABYTE), {
      path: ['file'],
      error: `The file is larger than ${MAX_FILE_MB} MB`,
    }),
);

function FileField({ form, kind }) {
  const { t } = useTranslation();
  const label = t(kind === 'article' ? 'library.cover' : 'library.file');
  const hint = t(kind === 'material' ? 'library.fileHint' : 'library.pictureHint', { size: MAX_FILE_MB });
  return (
    <Field form={form} name="file" label={label} hint={hint}>
      {({ value: file, onChange }, invalid) => (
        <View style={layout.row}>
          <View style={layout.grow}>
            <PickerBox
              label={label}
              icon="cloud-upload-outline"
              text={file && t('library.fileLine', { name: file.name, size: sizeOf(t, file.size) })}
              invalid={invalid}
              onPress={async () => onChange((await pickFile(FILE_TYPES[kind])) ?? file)}
            />
          </View>
          {file && kind === 'article' && (
            <Button kind="link" title={t('common.remove')} onPress={() => onChange(null)} />
          )}
        </View>
      )}
    </Field>
  );
}

function useSaveItem(item) {
  const [addArticle, change, removeCover] = [useAddArticle(), useChangeContentItem(), useRemoveCover()];
  const { upload, progress } = useUpload();
  // If an article is saved but its cover is refused, the next try must not make a second article.
  const savedId = useRef(item.id);

  async function save({ file, ...fields }) {
    if (!savedId.current && fields.kind !== 'article') return upload(contentUploadAddress(), file, fields);
    const { id, fileUri } = await (savedId.current ? change({ ...fields, id: savedId.current }) : addArticle(fields));
    savedId.current = id;
    if (file?.part) await upload(contentUploadAddress(id), file);
    else if (!file && fileUri) await removeCover({ id });
  }
  return { save, progress };
}

function Editor({ item }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { save, progress } = useSaveItem(item);
  const { title = '', summary, body, fileName, fileSize } = item;
  const form = useSaveForm({
    schema: formSchema,
    defaults: {
      kind: item.kind,
      title,
      summary: summary ?? '',
      body: body ?? '',
      file: fileName ? { name: fileName, size: fileSize } : null,
    },
    async save(values) {
      await save(values);
      toast(t('library.saved'));
      navigation.goBack();
    },
  });
  const kind = form.watch('kind');

  const uploading = progress !== null && <ProgressBar label={t('library.uploading')} value={progress} />;
  return (
    <FormScreen
      form={form}
      title={t(item.id ? 'screens.LibraryEdit' : 'library.add')}
      saveTitle={t('common.save')}
      summary={uploading}
    >
      {!item.id && (
        <ChipsField
          form={form}
          name="kind"
          label={t('library.kindLabel')}
          options={CONTENT_KINDS.map((value) => ({ value, label: t(`library.kind.${value}`) }))}
        />
      )}
      <TextField form={form} name="title" label={t('library.title')} />
      <TextField form={form} name="summary" label={t('library.summary')} hint={t('library.summaryHint')} />
      {kind === 'article' && <ArticleField form={form} name="body" label={t('library.body')} />}
      <FileField form={form} kind={kind} />
    </FormScreen>
  );
}

export function LibraryEditScreen() {
  const { t } = useTranslation();
  const { id, kind } = useRoute().params ?? {};
  const query = useContentItem({ id }, { skip: !id });
  if (!id) return <Editor item={{ kind: CONTENT_KINDS.includes(kind) ? kind : 'article' }} />;
  return (
    <WhenLoaded title={t('screens.LibraryEdit')} queries={[query]}>
      {() => <Editor item={query.data} />}
    </WhenLoaded>
  );
}

import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTagger } from '../../../../domain/tags';
import { Chip, ChipRow } from '../../components/Chips';
import { Field } from '../../components/form/Field';
import { useProfile } from '../../redux/session';

/** The accepted tags, each removable, then the ones that the notes suggest, then on request all the others. */
export function TagsField({ form }) {
  const { t } = useTranslation();
  const { tagKeywords } = useProfile().settings;
  const findTags = useMemo(() => createTagger(tagKeywords), [tagKeywords]);
  const [notes, tags] = useWatch({ control: form.control, name: ['notes', 'tags'] });
  const [showsAll, setShowsAll] = useState(false);
  const suggested = findTags(notes).filter((tag) => !tags.includes(tag));
  const others = tagKeywords.map(({ tag }) => tag).filter((tag) => ![...tags, ...suggested].includes(tag));
  if (tags.length + suggested.length + others.length === 0) return null;

  return (
    <Field
      form={form}
      name="tags"
      label={t('leads.field.tags')}
      hint={suggested.length > 0 && t('leads.entry.tagsHint')}
    >
      {({ onChange }) => (
        <ChipRow>
          {tags.map((tag) => (
            <Chip
              key={tag}
              text={tag}
              icon="close"
              active
              label={t('leads.entry.removeTag', { tag })}
              onPress={() => onChange(tags.filter((other) => other !== tag))}
            />
          ))}
          {[...suggested, ...(showsAll ? others : [])].map((tag) => (
            <Chip
              key={tag}
              text={tag}
              icon="add"
              label={t('leads.entry.acceptTag', { tag })}
              onPress={() => onChange([...tags, tag])}
            />
          ))}
          {!showsAll && others.length > 0 && (
            <Chip text={t('leads.entry.allTags')} icon="chevron-down" onPress={() => setShowsAll(true)} />
          )}
        </ChipRow>
      )}
    </Field>
  );
}

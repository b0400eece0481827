import {
  ACCORDS,
  LAYERS,
  LIMITS,
  NOTE_FAMILIES,
  noteSchema,
} from '@fragrance-shop/rules';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {EmptyState} from '../../../components/EmptyState';
import {FormField} from '../../../components/form/FormField';
import {useShopForm} from '../../../components/form/useShopForm';
import {Loaded} from '../../../components/Loaded';
import {useLocale} from '../../../i18n/useLocale';
import {saveNote} from '../../../queries/admin';
import {useCatalogueRead} from '../../../queries/catalogue';
import {Editor} from '../editing/Editor';
import {BilingualFields, ChoiceField, SwitchField} from '../editing/fields';

const WEIGHTS = [1, 2, 3, 4, 5];

const BLANK_NOTE = {
  name: '',
  nameAr: '',
  otherNames: [],
  description: '',
  descriptionAr: '',
  layer: '',
  family: '',
  accord: '',
  weight: 2,
  active: true,
};

// Other names are typed in one box, so any problem with one of them is that box's.
const typedNames = z.string().transform((text, context) => {
  const names = text.split(/[,،\n]/).filter(name => name.trim());
  const {data, error} = noteSchema.shape.otherNames.safeParse(names);
  if (error) {
    context.addIssue(error.issues[0].message);
  }
  return data;
});
const typedNoteSchema = noteSchema.extend({otherNames: typedNames});

function NoteForm({note}) {
  const {t} = useLocale();
  const [id] = useState(() => note.id ?? uuid());
  const form = useShopForm(typedNoteSchema, {
    ...note,
    otherNames: note.otherNames.join(', '),
  });
  const [save] = saveNote.useMutation();
  const field = name => ({form, name, label: t(`admin.notes.${name}`)});
  const hinted = name => ({...field(name), hint: t(`admin.notes.${name}Hint`)});
  return (
    <Editor form={form} save={values => save({...values, id, isNew: !note.id})}>
      <BilingualFields {...field('name')} />
      <FormField {...hinted('otherNames')} optional multiline />
      <BilingualFields
        {...field('description')}
        optional
        multiline
        countTo={LIMITS.shortTextLength}
      />
      <ChoiceField
        {...hinted('layer')}
        values={LAYERS}
        titleKey="common.layer"
      />
      <ChoiceField
        {...hinted('family')}
        values={NOTE_FAMILIES}
        titleKey="common.family"
      />
      <ChoiceField
        {...field('accord')}
        values={ACCORDS}
        titleKey="common.accord"
      />
      <ChoiceField
        {...hinted('weight')}
        values={WEIGHTS}
        titleKey="admin.notes.weights"
      />
      <FormField {...hinted('active')} as={SwitchField} />
    </Editor>
  );
}

export function NoteEditorScreen({route}) {
  const {t} = useLocale();
  const id = route.params?.id;
  return (
    <Loaded read={useCatalogueRead()}>
      {({notesById}) => {
        const note = id ? notesById.get(id) : BLANK_NOTE;
        return note ? (
          <NoteForm key={id} note={note} />
        ) : (
          <EmptyState icon="magnify" title={t('refusals.not_found')} />
        );
      }}
    </Loaded>
  );
}

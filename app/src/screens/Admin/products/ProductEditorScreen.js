import {
  CONCENTRATIONS,
  FAMILIES,
  LAYERS,
  LIMITS,
  productSchema,
} from '@fragrance-shop/rules';
import {useState} from 'react';
import {View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {FormField} from '../../../components/form/FormField';
import {useShopForm} from '../../../components/form/useShopForm';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {useLocale} from '../../../i18n/useLocale';
import {getProductToEdit, saveProduct} from '../../../queries/admin';
import {useRead} from '../../../queries/useRead';
import {Editor} from '../editing/Editor';
import {BilingualFields, ChoiceField, SwitchField} from '../editing/fields';
import {BLANK_SIZE, SizesField} from '../editing/SizesField';
import {NotePicker} from './NotePicker';
import {PhotosField} from './PhotosField';
import {ScentPreview} from './ScentPreview';
import {usePhotoUpload} from './usePhotoUpload';

const BLANK_PRODUCT = {
  name: '',
  nameAr: '',
  family: '',
  concentration: 'edp',
  description: '',
  descriptionAr: '',
  topNotes: [],
  heartNotes: [],
  baseNotes: [],
  longevityHours: '',
  sizes: [BLANK_SIZE],
  photoKeys: [],
  isSample: false,
  featured: false,
  active: true,
};

function ProductForm({product}) {
  const {t} = useLocale();
  const [id] = useState(() => product?.id ?? uuid());
  const form = useShopForm(productSchema, product ?? BLANK_PRODUCT);
  const upload = usePhotoUpload(form);
  const [save] = saveProduct.useMutation();
  const field = name => ({form, name, label: t(`admin.products.${name}`)});
  return (
    <Editor
      form={form}
      save={values => save({...values, id, isNew: !product})}
      waitFor={upload.progress === null ? null : t('admin.photos.wait')}>
      <BilingualFields {...field('name')} />
      <ChoiceField
        {...field('family')}
        values={FAMILIES}
        titleKey="common.family"
      />
      <ChoiceField
        {...field('concentration')}
        values={CONCENTRATIONS}
        titleKey="common.concentration"
      />
      <FormField
        {...field('longevityHours')}
        kind="number"
        hint={t('admin.products.longevityHint')}
      />
      <BilingualFields
        {...field('description')}
        optional
        multiline
        countTo={LIMITS.descriptionLength}
      />
      {LAYERS.map(layer => (
        <FormField
          key={layer}
          form={form}
          name={`${layer}Notes`}
          as={NotePicker}
          layer={layer}
        />
      ))}
      <ScentPreview form={form} />
      <Section title={t('admin.products.sizes')}>
        <SizesField form={form} name="sizes" />
      </Section>
      <Section title={t('admin.photos.title')}>
        <FormField
          form={form}
          name="photoKeys"
          as={PhotosField}
          upload={upload}
        />
      </Section>
      <View>
        {['active', 'featured', 'isSample'].map(name => (
          <FormField
            key={name}
            {...field(name)}
            as={SwitchField}
            hint={t(`admin.products.${name}Hint`)}
          />
        ))}
      </View>
    </Editor>
  );
}

export function ProductEditorScreen({route}) {
  const id = route.params?.id;
  const read = useRead(getProductToEdit, id, {skip: !id});
  return id ? (
    <Loaded read={read}>
      {product => <ProductForm key={id} product={product} />}
    </Loaded>
  ) : (
    <ProductForm />
  );
}

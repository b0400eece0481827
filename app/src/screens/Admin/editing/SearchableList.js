import {useState} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {ActionBar} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {useLocale} from '../../../i18n/useLocale';

/** The way in to an editor. `find(data, typed)` narrows the read; `subject` names its strings. */
export function SearchableList({
  subject,
  read,
  find,

  renderItem,
  onAdd,
}) {
  const {t} = useLocale();
  const [typed, setTyped] = useState('');
  const searchLabel = t(`admin.${subject}.search`);
  return (
    <>
      <PagedList
        gap={0}
        read={{...read, data: read.data && find(read.data, typed)}}
        header={
          <SearchField
            label={searchLabel}
            placeholder={searchLabel}
            value={typed}
            onChangeText={setTyped}
          />
        }
        empty={<EmptyState icon="magnify" title={t(`admin.${subject}.none`)} />}
        renderItem={renderItem}
      />
      <ActionBar>
        <Button icon="plus" title={t(`admin.${subject}.add`)} onPress={onAdd} />
      </ActionBar>
    </>
  );
}

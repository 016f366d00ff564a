import { searchItems } from '@daycomb/core/text';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Hexagon } from '../icons/Hexagon';
import { BottomBar } from './BottomBar';
import { HeaderCard } from './HeaderCard';
import { List } from './List';
import { ListRow } from './ListRow';
import { ModalScreen } from './ModalScreen';
import { NoMatches } from './NoMatches';
import { Screen } from './Screen';
import { SearchInput } from './SearchInput';

/** A longer list gets a search box. */
const MAX_SHORT_LIST_LENGTH = 12;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

type Props<Value> = {
  title: string;
  /** Shown under the title, for example to explain an empty list. */
  hint?: string;
  options: PickerOption<Value>[];
  selectedValues: readonly Value[];
  isMultiple?: boolean;
  addAction?: { label: string; onPress(): unknown };
  onSelect(value: Value): unknown;
  onDismiss(): void;
};

function PickerContent<Value>(props: Props<Value>) {
  const { title, hint, options, selectedValues, isMultiple, addAction, onSelect, onDismiss } =
    props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isShortList = options.length <= MAX_SHORT_LIST_LENGTH;

  function renderOption({ value, label, description, leading }: PickerOption<Value>) {
    const isSelected = selectedValues.includes(value);
    return (
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        leading={leading}
        trailing={<Hexagon variant={isSelected ? 'solid' : 'outline'} />}
        fill={isSelected ? 'cell' : undefined}
        onPress={() => onSelect(value)}
      />
    );
  }

  const footer = (
    <BottomBar title={isShortList ? title : undefined} onBack={onDismiss}>
      {!isShortList && <SearchInput value={query} onChangeText={setQuery} />}
      {addAction && <IconButton icon="plus" {...addAction} />}
      {isMultiple && <Button variant="primary" label={t('common.done')} onPress={onDismiss} />}
    </BottomBar>
  );
  return (
    <Screen scrolls={isShortList} footer={footer}>
      <HeaderCard title={title} subtitle={hint} grows={isShortList} />
      {isShortList ? (
        options.map((option) => (
          <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
        ))
      ) : (
        <List
          items={searchItems(
            options,
            query,
            ({ label, description = '' }) => `${label} ${description}`,
          )}
          query={query}
          getKey={({ value }) => String(value)}
          renderItem={renderOption}
          empty={<NoMatches />}
        />
      )}
    </Screen>
  );
}

/** A full-screen list of choices, open while mounted. */
export function Picker<Value>(props: Props<Value>) {
  return (
    <ModalScreen label={props.title} onDismiss={props.onDismiss}>
      <PickerContent {...props} />
    </ModalScreen>
  );
}

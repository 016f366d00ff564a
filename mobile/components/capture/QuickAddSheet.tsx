import { useTranslation } from 'react-i18next';
import {
  DRAFT_KINDS,
  editDraft,
  readSchedule,
  resetQuickAdd,
  saveDraft,
  updateQuickAdd,
  useQuickAdd,
} from '@/stores/capture/quickAdd';
import { useClock } from '@/stores/clock';
import { getFeatures } from '@/stores/runtime';
import { Button } from '../common/Button';
import { Input } from '../common/Input';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { BottomBar } from '../ui/BottomBar';
import { HeaderCard } from '../ui/HeaderCard';
import { ListRow } from '../ui/ListRow';
import { ModalScreen } from '../ui/ModalScreen';
import { Screen } from '../ui/Screen';
import { Segments } from '../ui/Segments';
import { DraftCard } from './DraftCard';

const MAX_TEXT_LENGTH = 300;

function closeSheet() {
  updateQuickAdd({ isOpen: false });
}

function leaveSheetFor(openEditor: () => unknown) {
  resetQuickAdd();
  return openEditor();
}

function CreateActions() {
  const { t } = useTranslation();
  const actions = getFeatures().flatMap((feature) => feature.createActions ?? []);
  return (
    <>
      <HeaderCard grows title={t('capture.quickAdd.title')}>
        <Text size="label" tone="secondary">
          {t('capture.quickAdd.hint')}
        </Text>
      </HeaderCard>
      {actions.map(({ labelKey, icon, onPress }) => (
        <ListRow
          key={labelKey}
          icon={icon}
          title={t(labelKey)}
          onPress={() => leaveSheetFor(onPress)}
        />
      ))}
    </>
  );
}

function QuickAddContent() {
  const { t } = useTranslation();
  const { text, chosenKind } = useQuickAdd();
  const now = useClock((clock) => clock.now);
  const hasText = text.trim() !== '';
  const schedule = hasText ? readSchedule(text, now) : undefined;
  const kind = chosenKind ?? (schedule?.time || schedule?.endDate ? 'event' : 'todo');

  const footer = (
    <BottomBar onBack={closeSheet}>
      <Input
        fills
        label={t('capture.quickAdd.input')}
        placeholder={t('capture.quickAdd.input')}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={(newText) => updateQuickAdd({ text: newText })}
      />
      {schedule && (
        <Button
          variant="primary"
          label={t('common.save')}
          onPress={() => saveDraft(kind, schedule)}
        />
      )}
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      {schedule ? (
        <>
          <DraftCard kind={kind} schedule={schedule} />
          <Row align="stretch">
            <Segments
              fills
              value={kind}
              options={DRAFT_KINDS.map((value) => ({
                value,
                label: t(`capture.quickAdd.kinds.${value}`),
              }))}
              onChange={(value) => updateQuickAdd({ chosenKind: value })}
            />
            <Button
              isCompact
              label={t('capture.quickAdd.details')}
              onPress={() => leaveSheetFor(() => editDraft(kind, schedule))}
            />
          </Row>
        </>
      ) : (
        <CreateActions />
      )}
    </Screen>
  );
}

/** What Today's "+" opens: a line of text to understand, or a choice of editors. */
export function QuickAddSheet() {
  const { t } = useTranslation();
  const isOpen = useQuickAdd((state) => state.isOpen);
  if (!isOpen) return null;
  return (
    <ModalScreen label={t('capture.quickAdd.title')} onDismiss={closeSheet}>
      <QuickAddContent />
    </ModalScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { CalendarPager } from '@/components/calendar/CalendarPager';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Layout';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import {
  CALENDAR_VIEWS,
  selectDate,
  selectView,
  turnPage,
  useCalendarPage,
} from '@/stores/calendar/page';
import { openScreen } from '@/stores/navigation';

function openNewEvent() {
  openScreen('NewEvent', { date: useCalendarPage.getState().selectedDate ?? undefined });
}

function CalendarControls() {
  const { t } = useTranslation();
  const view = useCalendarPage((page) => page.view);
  return (
    <>
      <Row align="stretch">
        <Column fills>
          <Segments
            value={view}
            options={CALENDAR_VIEWS.map((value) => ({
              value,
              label: t(`calendar.views.${value}`),
            }))}
            onChange={selectView}
          />
        </Column>
        <IconButton
          icon="people"
          label={t('sharing.calendars.title')}
          onPress={() => openScreen('SharedCalendars')}
        />
      </Row>
      <Row align="stretch">
        <IconButton
          icon="chevronLeft"
          label={t(`calendar.previous.${view}`)}
          onPress={() => turnPage(-1)}
        />
        <Button fills isCompact label={t('calendar.goToToday')} onPress={() => selectDate(null)} />
        <IconButton
          icon="chevronRight"
          label={t(`calendar.next.${view}`)}
          onPress={() => turnPage(1)}
        />
        <IconButton
          variant="primary"
          icon="plus"
          label={t('calendar.event.new')}
          onPress={openNewEvent}
        />
      </Row>
    </>
  );
}

export function CalendarScreen() {
  return (
    <Screen scrolls={false} footer={<CalendarControls />}>
      <CalendarPager />
    </Screen>
  );
}

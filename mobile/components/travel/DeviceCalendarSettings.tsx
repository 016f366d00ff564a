import { useTranslation } from 'react-i18next';
import {
  updateOverlaySettings,
  useDeviceOverlay,
  useOverlaySettings,
} from '@/stores/travel/deviceCalendars';
import { MultiSelectRow } from '../forms/MultiSelectRow';
import { ToggleRow } from '../forms/ToggleRow';
import { Hexagon } from '../icons/Hexagon';

export function DeviceCalendarSettings() {
  const { t } = useTranslation();
  const { isEnabled, hiddenCalendarIds } = useOverlaySettings();
  const calendars = useDeviceOverlay((overlay) => overlay.calendars);

  function listIdsExcept(excludedIds: string[]): string[] {
    return calendars.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
  }

  return (
    <>
      <ToggleRow
        label={t('travel.deviceCalendar.toggle')}
        description={t('travel.deviceCalendar.description')}
        value={isEnabled}
        onChange={(value) => updateOverlaySettings({ isEnabled: value })}
      />
      {calendars.length > 0 && (
        <MultiSelectRow
          label={t('travel.deviceCalendar.calendars')}
          value={listIdsExcept(hiddenCalendarIds)}
          options={calendars.map(({ id, name, color }) => ({
            value: id,
            label: name,
            leading: <Hexagon variant="solid" color={color} />,
          }))}
          onChange={(visibleIds) =>
            updateOverlaySettings({ hiddenCalendarIds: listIdsExcept(visibleIds) })
          }
        />
      )}
    </>
  );
}

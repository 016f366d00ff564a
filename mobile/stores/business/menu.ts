import type { Membership } from '@daycomb/core/business';
import { assertPlanFeature, getActivePlan } from '@daycomb/core/plans';
import { t } from 'i18next';
import { createBusySharingMenuItem } from '../day/busyTimes';
import { showMenu, type MenuItem } from '../dialog';
import { openScreen } from '../navigation';
import { getRecords, getUser } from '../records';
import { getNow } from '../runtime';
import { listMemberships, selectBusiness } from './membership';
import { confirmLeaving } from './team';

function openNewBusinessEditor(): void {
  assertPlanFeature(getActivePlan(getUser(), getNow()), 'businessMode');
  openScreen('BusinessEditor');
}

export function showBusinessMenu({ business, role, isAdmin }: Membership): Promise<void> {
  const businessId = business.id;
  const switchItems = listMemberships(getRecords())
    .map((membership) => membership.business)
    .filter(({ id }) => id !== businessId)
    .map(({ id, name }): MenuItem => ({
      icon: 'briefcase',
      label: t('business.home.switchTo', { name }),
      onPress: () => selectBusiness(id),
    }));

  return showMenu(business.name, [
    {
      icon: 'clock',
      label: t('business.timesheet.title'),
      onPress: () => openScreen('Timesheet', { businessId }),
    },
    role === 'owner' && {
      icon: 'edit',
      label: t('business.settings.title'),
      onPress: () => openScreen('BusinessEditor', { id: businessId }),
    },
    isAdmin && {
      icon: 'link',
      label: t('business.home.integrations'),
      onPress: () => openScreen('Integrations', { businessId }),
    },
    role !== 'owner' && createBusySharingMenuItem(business),
    ...switchItems,
    { icon: 'plus', label: t('business.home.setUpAnother'), onPress: openNewBusinessEditor },
    role !== 'owner' && {
      icon: 'signOut',
      label: t('business.team.leave'),
      isDestructive: true,
      onPress: () => confirmLeaving(business),
    },
  ]);
}

import {
  deleteBusiness,
  listCountedMembers,
  transferBusiness,
  type Business,
  type TeamMember,
} from '@daycomb/core/business';
import { t } from 'i18next';
import { askChoice, askConfirmation } from '../dialog';
import { showNotice } from '../feedback';
import { runCommandOnline, useRecords } from '../records';

/** The members who could take over the business. */
export function useTransferCandidates(businessId: string | undefined): TeamMember[] {
  return useRecords((records) =>
    businessId
      ? listCountedMembers(records, businessId).filter(({ status }) => status === 'active')
      : [],
  );
}

/** Resolves to whether the business was transferred. */
export async function confirmTransfer(
  business: Business,
  candidates: TeamMember[],
): Promise<boolean> {
  const member = await askChoice({
    title: t('business.ownership.transferTitle', { name: business.name }),
    options: candidates.map((value) => ({
      value,
      label: `${value.displayName} (@${value.handle})`,
    })),
  });
  if (!member) return false;

  const name = member.displayName;
  const isConfirmed = await askConfirmation({
    title: t('business.ownership.transferConfirmTitle', { name }),
    message: t('business.ownership.transferMessage'),
    confirmLabel: t('business.ownership.transferConfirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await runCommandOnline(transferBusiness, { id: business.id, userId: member.userId });
  showNotice({ message: t('business.ownership.transferred', { name }) });
  return true;
}

/** Resolves to whether the business was closed. */
export async function confirmClosure({ id, name }: Business): Promise<boolean> {
  const isConfirmed = await askConfirmation({
    title: t('business.ownership.closeTitle', { name }),
    message: t('business.ownership.closeMessage'),
    confirmLabel: t('business.ownership.closeConfirm'),
    isDestructive: true,
  });
  if (isConfirmed) await runCommandOnline(deleteBusiness, { id });
  return isConfirmed;
}

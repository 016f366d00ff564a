import { documentKind, getBalance, type BusinessDocument } from '@daycomb/core/documents';
import { t } from 'i18next';
import { showMenu, type MenuItem } from '../dialog';
import { openScreen } from '../navigation';
import { getRecords } from '../records';
import { confirmReissue, confirmVoid, openDocument, openNewDocument } from './actions';
import { getDocumentTitle } from './selectors';
import { confirmSending, copyClientLink } from './sending';

function createDocumentItem(id: string | null): MenuItem | false {
  const document = id && getRecords().get(documentKind, id);
  if (!document) return false;
  const label = t('documents.actions.open', { title: getDocumentTitle(document) });
  return { icon: 'document', label, onPress: () => openDocument(document.id) };
}

export function showDocumentMenu(document: BusinessDocument): Promise<void> {
  const { id, businessId, clientId, jobId, kind, status } = document;
  const isIssued = status !== 'draft' && status !== 'void';
  const canVoid = status !== 'paid' && status !== 'void';
  return showMenu(getDocumentTitle(document), [
    isIssued && {
      icon: 'send',
      label: t('documents.actions.sendAgain'),
      onPress: () => confirmSending(document),
    },
    getBalance(document) > 0 && {
      icon: 'bell',
      label: t('documents.actions.sendReminder'),
      onPress: () => openScreen('MailDocument', { id, isReminder: true }),
    },
    isIssued && {
      icon: 'link',
      label: t('documents.actions.copyLink'),
      onPress: () => copyClientLink(id),
    },
    {
      icon: 'person',
      label: t('documents.actions.openClient'),
      onPress: () => openScreen('Client', { id: clientId }),
    },
    jobId !== null && {
      icon: 'briefcase',
      label: t('documents.actions.openJob'),
      onPress: () => openScreen('Job', { id: jobId }),
    },
    createDocumentItem(document.quoteId),
    createDocumentItem(document.replacedId),
    {
      icon: 'copy',
      label: t('documents.actions.duplicate'),
      onPress: () => openNewDocument({ businessId, clientId, kind, templateId: id }),
    },
    canVoid &&
      isIssued && {
        icon: 'repeat',
        label: t('documents.actions.voidAndReissue'),
        isDestructive: true,
        onPress: () => confirmReissue(document),
      },
    canVoid && {
      icon: 'block',
      label: t('documents.actions.void'),
      isDestructive: true,
      onPress: () => confirmVoid(document),
    },
  ]);
}

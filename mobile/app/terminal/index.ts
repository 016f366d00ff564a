import { cardAccountKind, cardTerminalKind } from '@daycomb/core/terminal';
import type { AppFeature } from '@/stores/feature';
import { loadOwnTerminalIds } from '@/stores/terminal/enrolment';
import { ActivationScreen } from './ActivationScreen';
import { EnrolmentScreen } from './EnrolmentScreen';
import { TakePaymentScreen } from './TakePaymentScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    CardActivation: { businessId: string };
    CardEnrolment: { businessId: string };
    /** `paymentId` reopens a payment that is in progress. */
    TakePayment: { documentId: string; paymentId?: string };
  }
}

export const terminalFeature: AppFeature = {
  kinds: [cardAccountKind, cardTerminalKind],
  screens: {
    CardActivation: { Component: ActivationScreen },
    CardEnrolment: { Component: EnrolmentScreen },
    TakePayment: { Component: TakePaymentScreen },
  },
  onSessionStart: loadOwnTerminalIds,
};

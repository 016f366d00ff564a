import type { Phone } from './support/phone';

export async function openIntegrations(phone: Phone) {
  await phone.tapTab('Business');
  await phone.tapButton('Business menu');
  await phone.tapButton('Integrations');
}

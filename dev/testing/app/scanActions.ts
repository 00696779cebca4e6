import { launchApp, pressControl } from './renderApp';
import { createTestServices, type PhoneState, type TestServices } from './testServices';

/** Opens the Scan tab with the camera allowed, and consent given unless `phoneState` says otherwise. */
export async function renderScan(phoneState: PhoneState = {}): Promise<TestServices> {
  const services = await createTestServices({
    ...phoneState,
    preferences: { hasAiConsent: true, ...phoneState.preferences },
  });
  services.camera.permission = 'granted';
  await launchApp(services, '/scan');
  return services;
}

export async function scanPhoto(): Promise<void> {
  await pressControl('Take photo');
  await pressControl('Scan this photo');
}

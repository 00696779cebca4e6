import { useEffect } from 'react';

import { useServices } from '@/services/servicesContext';
import { startTelemetry } from '@/services/telemetry';

/** Mount it after the preferences are restored and outside the router, so that it outlives a render error. */
export function Telemetry(): null {
  const services = useServices();
  useEffect(() => startTelemetry(services), [services]);
  return null;
}

import { closeContext, type AppContext } from './context.ts';

export interface Service {
  /** Accepts no new work, and resolves when the work in progress has finished. */
  stop(): Promise<void>;
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    // The listeners stay attached because npm forwards a terminal's signal, so it arrives twice.
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

export async function stopServices(context: AppContext, services: Service[]): Promise<void> {
  context.logger.info('draining');
  await Promise.all(services.map((service) => service.stop()));
  await closeContext(context);
}

import { useDependencies } from '@/dependencies/DependenciesContext';

/** For a study write that did not reach the disk. The write is still in memory, so sync can send it. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { dialogs, errorReporter } = useDependencies();

  return (error) => {
    errorReporter.captureError(error);
    dialogs.showMessage({
      title: 'Couldn’t save on this phone',
      message:
        'Its storage may be full. Keep Rehear open until you’re online, and your account will get the change.',
    });
  };
}

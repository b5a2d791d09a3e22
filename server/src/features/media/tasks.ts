import type { AppContext } from '../../context.ts';
import type { TaskPayload } from '../../queue/tasks.ts';

export async function deleteMedia(context: AppContext, { keys }: TaskPayload<'deleteMedia'>): Promise<void> {
  for (const key of keys) await context.mediaStore.deleteObject(key);
}

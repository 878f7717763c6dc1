// The entry point of the child process that ImportRunner starts.
import { RefusalError } from '@swathline/domain';
import type { TaskRequest, TaskResponse } from './ImportRunner';
import { IMPORT_TASKS } from './importTasks';

async function executeTask({
  taskName,
  input,
}: TaskRequest): Promise<TaskResponse> {
  try {
    return { result: await IMPORT_TASKS[taskName](input) };
  } catch (error) {
    return error instanceof RefusalError
      ? { refusal: { code: error.code, message: error.message } }
      : { error };
  }
}

process.on('message', async (request: TaskRequest) =>
  process.send?.(await executeTask(request)),
);

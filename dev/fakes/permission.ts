export interface FakePermission {
  status: 'undecided' | 'granted' | 'denied';
  /** What the user chooses when the system prompts. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
  /** Prompts only while `status` is `undecided`. */
  request(): Promise<boolean>;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undecided',
    promptResult: 'granted',
    promptCount: 0,
    async request() {
      if (permission.status === 'undecided') {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status === 'granted';
    },
  };
  return permission;
}

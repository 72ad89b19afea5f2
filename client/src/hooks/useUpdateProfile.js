import { putRecord } from '@tsugimeshi/core';
import { useCommit } from './useCommit.js';
import { useDiary } from './useSession.js';

/** Returns a function that replaces `fields` of the stored profile and resolves to whether it did. */
export function useUpdateProfile() {
  const { replica } = useDiary();
  const commit = useCommit();
  return (fields) =>
    commit(async () => {
      const [profile] = await replica.loadRecords('profile');
      return [putRecord('profile', { ...profile, ...fields })];
    });
}

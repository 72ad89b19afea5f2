import { useStore } from 'zustand';
import { flattenShards, selectShards } from '../sync/selectRecords.js';
import { useRuntime } from './useRuntime.js';
import { useSession } from './useSession.js';

function selectDieterPhase(replicaState) {
  if (!replicaState.hasCompletedFirstPull) return 'firstPull';
  return flattenShards(selectShards(replicaState, 'profile')).length > 0 ? 'dieter' : 'onboarding';
}

/** Returns `signIn`, `accountSetup`, `pro`, `firstPull`, `onboarding` or `dieter`. */
export function useAppPhase() {
  const { account, diary } = useSession();
  const { session } = useRuntime();
  const rolePhase = useStore(diary?.replica.store ?? session.store, (state) =>
    diary ? selectDieterPhase(state) : 'pro',
  );
  if (!account) return 'signIn';
  const isNewAccount = rolePhase === 'pro' || rolePhase === 'onboarding';
  return isNewAccount && !account.user.displayName ? 'accountSetup' : rolePhase;
}

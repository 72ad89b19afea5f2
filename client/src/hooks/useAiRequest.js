import { getAiRefusalCode, isAiLimitCode } from '@tsugimeshi/core';
import { useEffect, useRef, useState } from 'react';
import { getAiRequester } from '../store/getAiRequester.js';
import { useRuntime } from './useRuntime.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

const getAccountLimitCode = ({ session, services }) =>
  getAiRefusalCode(session.store.getState().account ?? {}, {
    isOnline: true,
    nowMs: services.getNowMs(),
  });

/**
 * Returns `{send, isPending, error}` for an AI `feature`: `sentence`, `photo`, `menu`, `fridge`,
 * `plan` or `review`. `send(fields, photos)` resolves to the reply, or to null after a failure or
 * an unmount. A photo is `{uri}` or `{photoKey}`. Render the result with `AiButton`.
 */
export function useAiRequest(feature) {
  const runtime = useRuntime();
  const diary = useDiary();
  const { language } = useTranslation();
  const [state, setState] = useState({});
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function send(fields, photos = []) {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    setState({ isPending: true });
    const input = {
      feature,
      fields: { ...fields, language },
      photos: photos.map(({ uri, photoKey }) => ({ uri, photoKey })),
    };
    try {
      const reply = await getAiRequester(runtime, diary)(input, controllerRef.current.signal);
      // A count that cannot be stored must not discard the result that it paid for.
      runtime.session.mergeAccount({ aiUsage: reply.quotaUsage }).catch(() => {});
      setState({});
      return reply;
    } catch (error) {
      const isAccountStale = isAiLimitCode(error.code) || error.code === 'ai_not_configured';
      if (isAccountStale) await runtime.session.refreshAccount().catch(() => {});
      // `AiStatus` shows a limit that the account confirms, and only for as long as it holds.
      setState(error.code === getAccountLimitCode(runtime) ? {} : { error });
      return null;
    } finally {
      controllerRef.current = null;
    }
  }

  return { ...state, send };
}

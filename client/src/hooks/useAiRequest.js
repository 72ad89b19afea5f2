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
 * Returns `{feature, send, isPending, error}`. `feature` is `sentence`, `photo`, `menu`, `fridge`,
 * `plan` or `review`. `send()` resolves to the reply, or to null after a failure or an unmount.
 * `error` is cleared when the input changes. Render the result with `AiButton`.
 * @param {object} [input.fields] The request's fields, without `language` and `requestId`.
 * @param {object[]} [input.photos] Each is `{uri}` or `{photoKey}`.
 * @param {number} [input.recordCount] The number of stored records that are also an input.
 */
export function useAiRequest(feature, { fields, photos = [], recordCount }) {
  const runtime = useRuntime();
  const diary = useDiary();
  const { language } = useTranslation();
  const [state, setState] = useState({});
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const input = {
    feature,
    fields: { ...fields, language },
    photos: photos.map(({ uri, photoKey }) => ({ uri, photoKey })),
  };
  const inputKey = JSON.stringify([input, recordCount]);
  const [previousInputKey, setPreviousInputKey] = useState(inputKey);
  if (inputKey !== previousInputKey) {
    setPreviousInputKey(inputKey);
    if (state.error) setState({});
  }

  async function send() {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    setState({ isPending: true });
    try {
      const reply = await getAiRequester(runtime, diary)(input, controllerRef.current.signal);
      // A failure to store `aiUsage` must not discard `reply`.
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

  return { ...state, feature, send };
}

import { getGraphQueryStart } from '@tsugimeshi/core';
import { useState } from 'react';
import { useClientWeights } from '../../hooks/useClientRecords.js';
import { QueryStatus } from '../common/QueryStatus.js';
import { WeightGraphCard } from '../progress/WeightGraphCard.js';
import { ClientSection } from './ClientSection.js';
import { RecentWeightsCard } from './RecentWeightsCard.js';

/** A client's weight graph and latest weigh-ins, in the client's unit. */
export function ClientWeights({ clientId, today }) {
  const [period, setPeriod] = useState('quarter');
  const query = useClientWeights(clientId, getGraphQueryStart(period, today));
  const { weights, ...profile } = query.data ?? {};

  return (
    <ClientSection>
      <QueryStatus query={query} />
      {weights && (
        <WeightGraphCard
          {...profile}
          weightLogs={weights}
          isLoading={query.isPlaceholderData}
          today={today}
          period={period}
          onPeriodChange={setPeriod}
        />
      )}
      {weights?.length > 0 && (
        <RecentWeightsCard weightLogs={weights} profile={profile} today={today} />
      )}
    </ClientSection>
  );
}
